import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SCHOOLS, type School } from '../../domain/prayer/types';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, spacing } from '../../theme';
import { ArabicText } from '../ui/ArabicText';
import { Card } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';

interface SchoolOptionsProps {
  selectedSchool: School | null;
  onSelect(school: School): void;
}

const ARABIC_NAMES: Record<School, string> = {
  hanafi: 'حنفي',
  shafii: 'شافعي',
  maliki: 'مالكي',
  hanbali: 'حنبلي',
};

export function SchoolOptions({ selectedSchool, onSelect }: SchoolOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl } = useLocale();
  return (
    <View role="radiogroup" style={styles.options}>
      {SCHOOLS.map(school => (
        <Card key={school} isPadded={false} style={school === selectedSchool && styles.selected}>
          <RadioRow
            title={t(`prayer.schools.${school}`)}
            isSelected={school === selectedSchool}
            onSelect={() => onSelect(school)}
            trailing={
              isRtl ? null : (
                <ArabicText size={22} scale={1}>
                  {ARABIC_NAMES[school]}
                </ArabicText>
              )
            }
          />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { gap: spacing.md },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
