import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { ChipRow } from '../../components/counter/ChipRow';
import { Chip } from '../../components/ui/Chip';
import { getDhikrList } from '../../content';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useRuntime';
import { FREE_COUNT_ID } from '../../tasks/tasbeeh';
import { SCREEN_PADDING, spacing } from '../../theme';

interface DhikrChipsProps {
  selectionId: string;
  /** Not called for the chip that is already selected. */
  onChange(selectionId: string): void;
}

/** Opens with the selected chip centred. A later selection does not move the row. */
export function DhikrChips({ selectionId, onChange }: DhikrChipsProps): ReactElement {
  const { t } = useTranslation();
  const { localize, direction } = useLocale();
  const { DirectionView } = useServices().views;
  const { width } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const [initialId] = useState(selectionId);
  const [scrollOffset, setScrollOffset] = useState(0);
  const options = [
    { id: FREE_COUNT_ID, label: t('tasbeeh.free.title') },
    ...getDhikrList().map(dhikr => ({ id: dhikr.id, label: localize(dhikr, 'name') })),
  ];

  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScrollOffset(Math.max(SCREEN_PADDING + layout.x + (layout.width - width) / 2, 0));
  }

  // The origin of a right-to-left scroll offset differs by platform, so only the content mirrors.
  return (
    <DirectionView direction="ltr">
      <ChipRow ref={scrollView}>
        <DirectionView direction={direction}>
          <View role="radiogroup" aria-label={t('tasbeeh.choices')} style={styles.chips}>
            {options.map(({ id, label }) => (
              <Chip
                key={id}
                role="radio"
                label={label}
                isSelected={id === selectionId}
                onLayout={id === initialId ? centerChip : undefined}
                onPress={() => id !== selectionId && onChange(id)}
              />
            ))}
          </View>
        </DirectionView>
      </ChipRow>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
});
