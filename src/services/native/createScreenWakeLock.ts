import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScreenWakeLock } from '../ScreenWakeLock';

export function createScreenWakeLock(): ScreenWakeLock {
  return {
    setKeepAwake: shouldKeepAwake =>
      shouldKeepAwake ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
