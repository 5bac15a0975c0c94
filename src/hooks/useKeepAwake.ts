import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useRuntime';

/** A pushed screen gains focus before the previous one loses it, so holders are counted. */
let holderCount = 0;

/** Keeps the display on while the calling screen has focus. */
export function useKeepAwake(): void {
  const { screenWakeLock } = useServices();
  useFocusEffect(
    useCallback(() => {
      holderCount += 1;
      screenWakeLock.setKeepAwake(true);
      return () => {
        holderCount -= 1;
        screenWakeLock.setKeepAwake(holderCount > 0);
      };
    }, [screenWakeLock]),
  );
}
