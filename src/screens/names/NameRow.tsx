import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArabicPhrase } from '../../components/dua/ArabicPhrase';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import type { DivineName } from '../../content/types';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';
import { LatinLayers } from './LatinLayers';

interface NameRowProps {
  name: DivineName;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows join into one card. */
export function NameRow({ name, isFirst, isLast }: NameRowProps): ReactElement {
  const styles = useStyles();
  const isArabic = useLocale().language === 'ar';
  const isStacked = useIsNarrowLayout();
  const arabicName = <ArabicPhrase size={26}>{name.arabic}</ArabicPhrase>;
  const arabicColumn = !isStacked && <View style={styles.arabic}>{arabicName}</View>;
  return (
    <View accessible style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Star size={40} color="primaryTint">
        <Text variant="label" color="primary" scale={1}>
          {name.index}
        </Text>
      </Star>
      {isArabic && arabicColumn}
      <View style={styles.text}>
        {isStacked && arabicName}
        {isArabic && (
          <Text variant="secondary" color="textSecondary">
            {name.meaningArabic}
          </Text>
        )}
        <LatinLayers name={name} />
      </View>
      {!isArabic && arabicColumn}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    // Overlaps the next row's border, so that a rounded row height cannot hide the divider.
    marginBottom: -1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  text: { flex: 3 },
  arabic: { flex: 2 },
}));
