import type { DuaEntry } from './types';

/** Returns the first `openingWordCount` words on one line, followed by " …" if `arabic` has more. */
export function getOpeningPhrase(dua: Pick<DuaEntry, 'arabic' | 'openingWordCount'>): string {
  const words = dua.arabic.split(/\s+/);
  const phrase = words.slice(0, dua.openingWordCount).join(' ').replace(/،$/, '');
  return words.length > dua.openingWordCount ? `${phrase} …` : phrase;
}
