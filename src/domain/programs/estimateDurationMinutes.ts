import type { Dua, Program } from '../../content/types';
import { splitWords } from '../memorize/splitWords';

/** An unhurried pace of recitation. */
const WORDS_PER_MINUTE = 90;

export function estimateDurationMinutes(
  { steps }: Program,
  findDua: (duaId: string) => Pick<Dua, 'arabic'> | undefined,
): number {
  const wordCount = steps.reduce(
    (sum, { duaId, count }) => sum + count * splitWords(findDua(duaId)?.arabic ?? '').length,
    0,
  );
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
