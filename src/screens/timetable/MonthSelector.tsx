import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { LiveRegion } from '../../components/ui/LiveRegion';
import { Text } from '../../components/ui/Text';
import { addMonths, parseLocalDate } from '../../domain/time/localDate';
import type { LocalDate } from '../../domain/time/types';
import { useSetting } from '../../hooks/useSetting';
import { formatMonthName } from '../../i18n/formatDate';
import { spacing } from '../../theme';
import { formatHijriMonthRange } from './formatHijriMonthRange';

interface MonthSelectorProps {
  /** The first date of the month shown. */
  firstDate: LocalDate;
  onChange(firstDate: LocalDate): void;
}

export function MonthSelector({ firstDate, onChange }: MonthSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { year, month } = parseLocalDate(firstDate);
  const hijriMonths = formatHijriMonthRange(t, firstDate, useSetting('hijriOffset'));
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('timetable.previousMonth')}
        onPress={() => onChange(addMonths(firstDate, -1))}
      />
      <LiveRegion style={styles.titles}>
        <Text role="heading" variant="bodyStrong" isCentered>
          {`${formatMonthName(t, month)} ${year}`}
        </Text>
        <Text variant="caption" color="goldText" scale={1} isCentered>
          {hijriMonths}
        </Text>
      </LiveRegion>
      <IconButton
        icon="chevron-right"
        label={t('timetable.nextMonth')}
        onPress={() => onChange(addMonths(firstDate, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
