import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { spacing, useReduceMotion } from '../../theme';

interface WordScrolling {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** The only child of the scroll view. */
  contentRef: RefObject<View | null>;
  /** The word to keep in view. */
  wordRef: RefObject<View | null>;
}

/** Scrolls when `wordIndex` or the layout changes, and only if the word is outside the viewport. */
export function useScrollToWord(wordIndex: number): WordScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const wordRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 }).current;
  const reduceMotion = useReduceMotion();

  const scrollToWord = useCallback(
    (animated: boolean) => {
      if (!contentRef.current || viewport.height === 0) {
        return;
      }
      wordRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        if (top < viewport.offset || top + height > viewport.offset + viewport.height) {
          // Leaves the preceding line in view, where the viewport has room for two.
          const margin = Math.min(height + spacing.xl, viewport.height - height - spacing.xs);
          scrollRef.current?.scrollTo({ y: Math.max(top - margin, 0), animated });
        }
      });
    },
    [viewport],
  );

  useEffect(() => scrollToWord(!reduceMotion), [scrollToWord, reduceMotion, wordIndex]);

  return {
    contentRef,
    wordRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onContentSizeChange: () => scrollToWord(false),
      onScroll: event => {
        viewport.offset = event.nativeEvent.contentOffset.y;
      },
      onLayout: event => {
        viewport.height = event.nativeEvent.layout.height;
        scrollToWord(false);
      },
    },
  };
}
