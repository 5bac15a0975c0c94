import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import {
  ColorSchemeContext,
  getTextScales,
  ReduceMotionContext,
  TextScalesContext,
} from '../../theme';

function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useSetting('theme');
  const textSize = useSetting('textSize');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const textScales = useMemo(() => getTextScales(textSize, fontScale), [textSize, fontScale]);
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      <TextScalesContext value={textScales}>
        <ReduceMotionContext value={useSystemReduceMotion()}>{children}</ReduceMotionContext>
      </TextScalesContext>
    </ColorSchemeContext>
  );
}
