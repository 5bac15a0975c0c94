import { resolveRefs } from './resolveRefs';
import type { Corpus } from './types';
import { verifyWording } from './verifyWording';

/** Returns the faults of an ayah that a screen quotes outside the library. */
export function verifyAyah(ayah: { arabic: string; sourceRef: string }, corpus: Corpus): string[] {
  const { citations, faults } = resolveRefs([ayah.sourceRef], corpus);
  return [...faults, ...verifyWording({ arabic: ayah.arabic, citations }, corpus).faults];
}
