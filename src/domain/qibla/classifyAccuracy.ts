import type { Accuracy } from './types';

const MAX_GOOD_DEGREES = 15;
const MAX_FAIR_DEGREES = 30;

export function classifyAccuracy(accuracyDegrees: number): Accuracy {
  if (accuracyDegrees <= MAX_GOOD_DEGREES) {
    return 'good';
  }
  return accuracyDegrees <= MAX_FAIR_DEGREES ? 'fair' : 'low';
}
