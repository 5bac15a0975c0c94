import type { ProgramId } from '../../content/types';
import type { IconName } from '../ui/Icon';

export const PROGRAM_ICONS: Record<ProgramId, IconName> = {
  morning: 'weather-sunset-up',
  evening: 'weather-sunset-down',
  'after-prayer': 'mosque-outline',
  sleep: 'weather-night',
  waking: 'white-balance-sunny',
};
