import type { Dhikr } from '../../content/types';
import { splitWords } from '../memorize/splitWords';

const MAX_SHORT_WORD_COUNT = 4;

/** True if the Arabic needs more than one line at display size. */
export function isLongDhikr({ arabic }: Dhikr): boolean {
  return splitWords(arabic).length > MAX_SHORT_WORD_COUNT;
}
