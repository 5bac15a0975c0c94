import { TextInput, View } from 'react-native';
import type { PlatformViews } from '../../src/services/PlatformViews';

export const fakeViews: PlatformViews = {
  Gradient: () => null,
  TimePicker: ({ value, accessibilityLabel, onChange }) => (
    <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />
  ),
  DirectionView: ({ direction, children }) => (
    <View testID={`direction-${direction}`}>{children}</View>
  ),
};
