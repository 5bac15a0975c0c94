import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { TimePickerProps } from '../../PlatformViews';
import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerDate';

/**
 * Opens the system dialog once per mount. The library's component would reopen it, and reset the
 * selection, whenever a callback prop changes.
 */
export function TimePicker({ value, uses24HourClock, onChange, onDismiss }: TimePickerProps): null {
  const closeDialog = useEffectEvent((pickedDate?: Date) => {
    if (pickedDate) {
      onChange(fromPickerDate(pickedDate));
    }
    onDismiss();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);
  return null;
}
