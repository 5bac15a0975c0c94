import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { TEXT_SIZES } from '../../domain/preferences';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { createThemedStyles, getTextScales, radii, spacing } from '../../theme';

/** Its text has a fixed scale, so that the segments keep their size when one is chosen. */
export function TextSizePicker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedSize = useSetting('textSize');
  const updateSettings = useUpdateSettings();
  return (
    <Card role="radiogroup" aria-label={t('dua.options.textSize')} style={styles.segments}>
      {TEXT_SIZES.map(textSize => {
        const isSelected = textSize === selectedSize;
        const label = t(`dua.options.sizes.${textSize}`);
        return (
          <Touchable
            key={textSize}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => updateSettings({ textSize })}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="subheading"
              color={isSelected ? 'onPrimary' : 'text'}
              scale={getTextScales(textSize, 1).readingScale}
            >
              {t('dua.options.sampleLetter')}
            </Text>
            <Text variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'} scale={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  segments: { flexDirection: 'row', gap: spacing.xs, padding: spacing.xs },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primary },
}));
