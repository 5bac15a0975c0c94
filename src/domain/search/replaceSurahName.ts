import { mapLines } from './mapLines';
import { getSoundKey } from './phoneticKeys';

/** In the order of the Qur'an, without the article. */
const SURAH_NAMES = `
fatihah baqarah imran nisa maidah anam araf anfal tawbah yunus hud yusuf rad ibrahim hijr nahl isra
kahf maryam taha anbiya hajj muminun nur furqan shuara naml qasas ankabut rum luqman sajdah ahzab
saba fatir yasin saffat sad zumar ghafir fussilat shura zukhruf dukhan jathiyah ahqaf muhammad fath
hujurat qaf dhariyat tur najm qamar rahman waqiah hadid mujadilah hashr mumtahanah saff jumuah
munafiqun taghabun talaq tahrim mulk qalam haqqah maarij nuh jinn muzzammil muddaththir qiyamah
insan mursalat naba naziat abasa takwir infitar mutaffifin inshiqaq buruj tariq ala ghashiyah fajr
balad shams layl duha sharh tin alaq qadr bayyinah zalzalah adiyat qariah takathur asr humazah fil
quraysh maun kawthar kafirun nasr masad ikhlas falaq nas`
  .trim()
  .split(/\s/);

/** "surah al kahf", "baqarah 201" or "surah taha verse 114". */
const NAMED_SURAH =
  /^(s[uo]+ra[ht]? )?(?:(?:aa?[dlnrstz]h?|ali) )?(?!surah? )([a-z]+)((?: (?:aya[ht]?|verse))? \d.*)?$/;

/** Rewrites a normalised citation of a surah by name with its number: "surah 2 201". */
export function replaceSurahName(query: string): string {
  const [, surahWord, name = '', ayah = ''] = NAMED_SURAH.exec(query.replaceAll('-', ' ')) ?? [];
  const index =
    surahWord || ayah ? mapLines(SURAH_NAMES, getSoundKey).indexOf(getSoundKey(name)) : -1;
  return index < 0 ? query : `surah ${index + 1}${ayah}`;
}
