import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ForeignZoneNote } from '../../components/location/ForeignZoneNote';
import { Text } from '../../components/ui/Text';
import type { Location } from '../../domain/location/types';
import { calculatePrayerDays } from '../../domain/prayer/calculatePrayerDays';
import { listMonthDates } from '../../domain/time/localDate';
import type { LocalDate } from '../../domain/time/types';
import { useCalculationSettings } from '../../hooks/useCalculationSettings';
import { useHasLeftTimeZone } from '../../hooks/useHasLeftTimeZone';
import { useToday } from '../../hooks/usePrayerDay';
import { SCREEN_PADDING, spacing } from '../../theme';
import { LocationNotice } from '../../components/location/LocationNotice';
import { CalculationNote } from './CalculationNote';
import { ColumnHeaders } from './ColumnHeaders';
import { DayRow } from './DayRow';
import { ESTIMATE_MARK } from './tableLayout';

interface MonthTableProps {
  location: Location;
  firstDate: LocalDate;
}

/** Leaves room above today for the sticky headers and the previous day. */
const ROW_HEIGHTS_ABOVE_TODAY = 1.7;
const STICKY_HEADER_INDICES = [1];

export const MonthTable = memo(function MonthTableView({
  location,
  firstDate,
}: MonthTableProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday(location);
  const settings = useCalculationSettings();
  const hasLeftZone = useHasLeftTimeZone(location);
  const days = useMemo(
    () => calculatePrayerDays(listMonthDates(firstDate), location, settings),
    [firstDate, location, settings],
  );
  const hasEstimates = days.some(day => day.estimatedTimes.length > 0);

  const scrollView = useRef<ScrollView>(null);
  const [todayOffset, setTodayOffset] = useState(0);
  useEffect(() => {
    // The travel notice is above the first row and must be seen before any time.
    scrollView.current?.scrollTo({ y: hasLeftZone ? 0 : todayOffset, animated: false });
  }, [todayOffset, hasLeftZone]);

  const handleTodayLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setTodayOffset(Math.max(layout.y - ROW_HEIGHTS_ABOVE_TODAY * layout.height, 0));
  }, []);

  return (
    <>
      <View style={styles.margins}>
        {!hasLeftZone && <ForeignZoneNote location={location} />}
        {hasEstimates && (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('timetable.legend', { mark: ESTIMATE_MARK })}
          </Text>
        )}
      </View>
      {/* The notice moves every row, so the key has today measured again when it changes. */}
      <ScrollView
        key={String(hasLeftZone)}
        ref={scrollView}
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        contentContainerStyle={styles.content}
      >
        <View>{hasLeftZone && <LocationNotice location={location} />}</View>
        <ColumnHeaders />
        {days.map(day => (
          <DayRow
            key={day.localDate}
            day={day}
            tz={location.tz}
            isToday={day.localDate === today}
            onLayout={day.localDate === today ? handleTodayLayout : undefined}
          />
        ))}
        <View style={styles.note}>
          <CalculationNote hasEstimates={hasEstimates} />
        </View>
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  margins: { gap: spacing.xs, paddingHorizontal: SCREEN_PADDING },
  note: { marginTop: spacing.sm },
  content: { gap: spacing.xs, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
});
