import { memoize } from './memoize';
import type { Dua, DuaEntry } from './types';

const VOWEL_MARKS = /[\u064B-\u065F\u0670]/g;
const APOSTROPHES_AND_HYPHENS = /[‘’-]/g;

/** Adds `arabicPlain` and `translitPlain` to `entry`. Each is derived on first access. */
export function createDua(entry: DuaEntry): Dua {
  const getArabicPlain = memoize(() => entry.arabic.replace(VOWEL_MARKS, ''));
  const getTranslitPlain = memoize(() => entry.translit.replace(APOSTROPHES_AND_HYPHENS, ''));
  // Babel compiles an object spread to a copy that invokes the getters of the same literal.
  return Object.assign(
    {
      get arabicPlain(): string {
        return getArabicPlain();
      },
      get translitPlain(): string {
        return getTranslitPlain();
      },
    },
    entry,
  );
}
