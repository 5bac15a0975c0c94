import type { PrayerRakah } from '../../src/content/types';
import { resolveRefs } from './resolveRefs';
import type { Corpus } from './types';

type CitedRakah = Pick<PrayerRakah, 'school' | 'hadithRefs'> & {
  sources: { passageIds: string[] }[];
};

/** Returns a fault for each hadith ref or fiqh passage id of `rakah` that does not resolve. */
export function verifyPrayerRakah(rakah: CitedRakah, corpus: Corpus): string[] {
  const passageFaults = rakah.sources
    .flatMap(source => source.passageIds)
    .filter(passageId => corpus.findPassageSchool(passageId) !== rakah.school)
    .map(passageId => `passage "${passageId}" is not a ${rakah.school} passage of the corpus`);
  return [...resolveRefs(rakah.hadithRefs, corpus).faults, ...passageFaults];
}
