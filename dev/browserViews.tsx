import type { CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlatformViews } from '../src/services/PlatformViews';

const TIME_INPUT_STYLE: CSSProperties = {
  alignSelf: 'center',
  padding: 12,
  border: 0,
  background: 'transparent',
  font: '32px Tajawal-Bold',
};

const DARK_STYLE: CSSProperties = { colorScheme: 'dark' };

export const browserViews: PlatformViews = {
  Gradient({ colors, orientation }) {
    const side = orientation === 'diagonal' ? 'bottom right' : 'bottom';
    const style: CSSProperties = {
      position: 'absolute',
      inset: 0,
      background: `linear-gradient(to ${side}, ${colors})`,
    };
    return <div style={style} />;
  },
  TimePicker: ({ value, accessibilityLabel, isDark, onChange }) => (
    <input
      type="time"
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{ ...TIME_INPUT_STYLE, ...(isDark && DARK_STYLE) }}
    />
  ),
  // react-native-web takes the direction from the `dir` attribute, not from a style.
  DirectionView: ({ direction, isFlexible, children }) => (
    <View dir={direction} style={isFlexible && styles.flexible}>
      {children}
    </View>
  ),
};

const styles = StyleSheet.create({ flexible: { flex: 1 } });
