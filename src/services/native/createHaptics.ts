import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../Haptics';

const FEEDBACK_TYPES = {
  tick: 'impactLight',
  success: 'notificationSuccess',
} as const;

export function createHaptics(): Haptics {
  return {
    // By default Android skips haptics in silent ringer mode, the usual mode in a mosque.
    trigger: kind => trigger(FEEDBACK_TYPES[kind], { ignoreAndroidSystemSettings: true }),
  };
}
