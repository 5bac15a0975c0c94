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
  const isStacked = useIsNarrowLayout() || isArabic;
  const arabicName = <ArabicPhrase size={26}>{name.arabic}</ArabicPhrase>;
  return (
    <View accessible style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Star size={40} color="primaryTint">
        <Text variant="label" color="primary" scale={1}>
          {name.index}
        </Text>
      </Star>
      <View style={styles.text}>
        {isStacked && arabicName}
        {isArabic && (
          <Text variant="secondary" color="textSecondary">
            {name.meaningArabic}
          </Text>
        )}
        <LatinLayers name={name} />
      </View>
      {!isStacked && <View style={styles.arabic}>{arabicName}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  text: { flex: 3, paddingBottom: spacing.xs },
  arabic: { flex: 2 },
}));
