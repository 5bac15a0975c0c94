import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../PlatformViews';
import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerDate';

/** iOS. */
export function TimePicker({
  value,
  uses24HourClock,
  language,
  isDark,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={toPickerDate(value)}
      timeZoneName={PICKER_TIME_ZONE}
      // UIDatePicker has no 24-hour option: the region of its locale selects the hour cycle.
      locale={`${language}_${uses24HourClock ? 'GB' : 'US'}`}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
    />
  );
}
