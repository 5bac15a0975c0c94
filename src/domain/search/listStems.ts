const MIN_STEM_LENGTH = 4;

/** Normalised affixes. Turkish: plural, case and possessive. Indonesian: verb and noun forms. */
const PREFIXES = ['', 'ber', 'di', 'ke', 'me', 'mem', 'men', 'meng', 'per', 'ter'];
const SUFFIXES = [
  '',
  ...'lar ler lari leri lara lere lardan lerden dan den tan ten da de ta te ya ye nin nun'.split(
    ' ',
  ),
  ...'kan an nya ku'.split(' '),
];

/**
 * Lists the candidate stems of a normalised Turkish or Indonesian word: "borc" for "borctan", and
 * "mudah" for "dimudahkan". Most are not words: look them up in a vocabulary.
 */
export function listStems(word: string): string[] {
  const suffixes = SUFFIXES.filter(suffix => word.endsWith(suffix));
  return PREFIXES.filter(prefix => word.startsWith(prefix))
    .flatMap(prefix =>
      suffixes.map(suffix => word.slice(prefix.length, word.length - suffix.length)),
    )
    .filter(stem => stem !== word && stem.length >= MIN_STEM_LENGTH);
}
