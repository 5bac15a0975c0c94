import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useRuntime';

/** Keeps the display on while the calling screen has focus. */
export function useKeepAwake(): void {
  const { screenWakeLock } = useServices();
  useFocusEffect(
    useCallback(() => {
      screenWakeLock.setKeepAwake(true);
      return () => screenWakeLock.setKeepAwake(false);
    }, [screenWakeLock]),
  );
}
