import { getLexicon } from './getLexicon';
import { mapLines } from './mapLines';
import { getSoundKey } from './phoneticKeys';

/** "surah al kahf", "baqarah 201" or "surah taha verse 114". */
const NAMED_SURAH =
  /^(s[uo]+ra[ht]? )?(?:(?:aa?[dlnrstz]h?|ali) )?(?!surah? )([a-z]+)((?: (?:aya[ht]?|verse))? \d.*)?$/;

/** Rewrites a normalised citation of a surah by name with its number: "surah 2 201". */
export function replaceSurahName(query: string): string {
  const [, surahWord, name = '', ayah = ''] = NAMED_SURAH.exec(query.replaceAll('-', ' ')) ?? [];
  const index =
    surahWord || ayah
      ? mapLines(getLexicon().surahNames, getSoundKey).indexOf(getSoundKey(name))
      : -1;
  return index < 0 ? query : `surah ${index + 1}${ayah}`;
}
