import { practiceStates } from './practiceStates';
import type { PreviewState } from './PreviewState';
import { qiblaStates } from './qiblaStates';
import { readingStates } from './readingStates';
import { settingsStates } from './settingsStates';
import { todayStates } from './todayStates';

export const allStates: PreviewState[] = [
  ...todayStates,
  ...readingStates,
  ...practiceStates,
  ...qiblaStates,
  ...settingsStates,
];
