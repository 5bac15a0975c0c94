import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../components/ui/Text';
import { TIME_NAMES, type PrayerDay } from '../../domain/prayer/types';
import type { TimeZone } from '../../domain/time/types';
import { getClockTime } from '../../domain/time/zone';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useSetting } from '../../hooks/useSetting';
import { formatClockTime, toTwelveHourTime } from '../../i18n/formatClockTime';
import { formatDate, formatHijriDate } from '../../i18n/formatDate';
import { formatPrayerName, isJumuah } from '../../i18n/formatPrayerName';
import { radii, spacing, useColors, type ColorName } from '../../theme';
import { ESTIMATE_MARK, ROW_PADDING, useColumnScale } from './tableLayout';

interface DayRowProps extends Pick<ViewProps, 'onLayout'> {
  day: PrayerDay;
  tz: TimeZone;
  isToday: boolean;
}

const ROW_COLORS = {
  today: { fill: 'primary', date: 'onPrimary', time: 'onPrimary' },
  friday: { fill: 'goldTint', date: 'goldText', time: 'text' },
  other: { fill: 'surface', date: 'textSecondary', time: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

/** "00:00*" in `bodyStrong`, with a gap. */
const MAX_TIME_WIDTH = 50;

/** A 12-hour time has no am or pm, as in a printed timetable; the spoken label has it. */
export const DayRow = memo(function DayRowView({
  day,
  tz,
  isToday,
  onLayout,
}: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const scale = useColumnScale(MAX_TIME_WIDTH);
  const dateScale = Math.max(scale, 1);
  const uses24HourClock = useDeviceState(state => state.uses24HourClock);
  const { localDate } = day;
  const isFriday = isJumuah('dhuhr', localDate);
  const weekdayColors = isFriday ? ROW_COLORS.friday : ROW_COLORS.other;
  const rowColors = isToday ? ROW_COLORS.today : weekdayColors;

  const dateParts = [...(isToday ? [t('timetable.today')] : []), formatDate(t, localDate)];
  const hijriDate = formatHijriDate(t, localDate, useSetting('hijriOffset'));
  const cells = TIME_NAMES.map(name => {
    const clockTime = getClockTime(day.times[name], tz);
    const isEstimated = day.estimatedTimes.includes(name);
    const digits = uses24HourClock ? clockTime : toTwelveHourTime(clockTime);
    const time = `${formatPrayerName(t, name, localDate)} ${formatClockTime(t, clockTime, uses24HourClock)}`;
    return {
      name,
      text: isEstimated ? digits + ESTIMATE_MARK : digits,
      label: isEstimated ? t('timetable.estimatedTime', { time }) : time,
    };
  });
  const label = [...dateParts, hijriDate, ...cells.map(cell => cell.label)]
    .filter(Boolean)
    .join(t('common.listSeparator'));

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.row, { backgroundColor: colors[rowColors.fill] }]}
    >
      <View style={styles.dates}>
        <Text
          variant={isToday || isFriday ? 'captionStrong' : 'caption'}
          color={rowColors.date}
          scale={dateScale}
        >
          {dateParts.join(' · ')}
        </Text>
        <Text variant="caption" color={rowColors.date} scale={dateScale}>
          {hijriDate}
        </Text>
      </View>
      <View style={styles.times}>
        {cells.map(({ name, text }) => (
          <Text
            key={name}
            variant={isToday ? 'bodyStrong' : 'bodyMedium'}
            color={rowColors.time}
            scale={scale}
            isCentered
            style={styles.cell}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: ROW_PADDING, paddingVertical: spacing.sm, borderRadius: radii.md },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  times: { flexDirection: 'row' },
  cell: { flex: 1 },
});
