import { useNavigation } from '@react-navigation/native';
import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReduceMotion } from '../../theme';

interface ScrollToExpansion {
  scrollProps: {
    ref: RefObject<ScrollView | null>;
    onContentSizeChange(width: number, height: number): void;
  };
  /** Call when the last child of the scroll view is about to expand. */
  requestScroll(): void;
}

/** How much of the earlier content stays visible above the expansion. */
const OVERLAP_HEIGHT = 96;

/** Scrolls content that is added at the end into view, without passing its first line. */
export function useScrollToExpansion(): ScrollToExpansion {
  const navigation = useNavigation();
  const animated = !useReduceMotion();
  const ref = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  const isScrollRequested = useRef(false);

  function onContentSizeChange(_width: number, height: number): void {
    // Without focus, the cause is a change of text size in the sheet above.
    if (isScrollRequested.current && navigation.isFocused()) {
      ref.current?.scrollTo({ y: contentHeight.current - OVERLAP_HEIGHT, animated });
    }
    isScrollRequested.current = false;
    contentHeight.current = height;
  }

  function requestScroll(): void {
    isScrollRequested.current = true;
  }

  return { scrollProps: { ref, onContentSizeChange }, requestScroll };
}
