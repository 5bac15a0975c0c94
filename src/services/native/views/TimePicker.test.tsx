import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TimePicker } from './TimePicker';
import { TimePicker as AndroidTimePicker } from './TimePicker.android';

const INITIAL_INSTANT = Date.UTC(2027, 0, 1, 7, 0);
const PICKED_INSTANT = Date.UTC(2027, 0, 1, 0, 5);

function createProps() {
  return {
    value: '07:00',
    uses24HourClock: true,
    language: 'ar',
    isDark: true,
    accessibilityLabel: 'Morning adhkar',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

describe('on iOS', () => {
  test('shows the value in UTC, in the language, hour cycle and theme of the app', () => {
    render(<TimePicker {...createProps()} />);
    expect(screen.getByLabelText('Morning adhkar').props).toMatchObject({
      date: INITIAL_INSTANT,
      timeZoneName: 'UTC',
      locale: 'ar_GB',
      themeVariant: 'dark',
    });
  });

  test('reads the picked time in UTC', () => {
    const props = createProps();
    render(<TimePicker {...props} />);
    fireEvent(screen.getByLabelText('Morning adhkar'), 'change', {
      nativeEvent: { timestamp: PICKED_INSTANT },
    });
    expect(props.onChange).toHaveBeenCalledWith('00:05');
  });
});

describe('on Android', () => {
  function openDialog() {
    const props = createProps();
    render(<AndroidTimePicker {...props} />);
    return { props, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
  }

  beforeEach(() => {
    jest.spyOn(DateTimePickerAndroid, 'open').mockReset();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockReset();
  });

  test('opens the dialog with the value in UTC', () => {
    expect(openDialog().dialog).toMatchObject({
      value: new Date(INITIAL_INSTANT),
      timeZoneName: 'UTC',
      is24Hour: true,
    });
  });

  test('reports the picked time and the dismissal', () => {
    const { props, dialog } = openDialog();
    dialog.onValueChange({}, new Date(PICKED_INSTANT));
    expect(props.onChange).toHaveBeenCalledWith('00:05');
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('reports only the dismissal on cancellation', () => {
    const { props, dialog } = openDialog();
    dialog.onDismiss();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen on a render with new callbacks', () => {
    openDialog();
    screen.rerender(<AndroidTimePicker {...createProps()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls the latest callbacks', () => {
    const { dialog } = openDialog();
    const latestProps = createProps();
    screen.rerender(<AndroidTimePicker {...latestProps} />);
    dialog.onDismiss();
    expect(latestProps.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    openDialog();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
