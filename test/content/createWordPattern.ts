import {
  DAMMA,
  DAMMATAN,
  FATHA,
  FATHATAN,
  KASRA,
  KASRATAN,
  type MarkedLetter,
  type MarkedWord,
} from './splitLetters';

/** Stands for punctuation in a normalised transliteration. */
export const STOP = '.';
const AT_STOP = '(?=\\.)';

const CONSONANTS: Record<string, string> = Object.fromEntries(
  'ء’ ؤ’ ئ’ بb تt ثth جj حḥ خkh دd ذdh رr زz سs شsh صṣ ضḍ طṭ ظẓ ع‘ غgh فf قq كk لl مm نn هh وw يy'
    .split(' ')
    .map(pair => [pair.charAt(0), pair.slice(1)]),
);

/** An n that ends a tanwin takes an i before a connecting alef. */
const VOWELS: Record<string, string> = {
  [FATHA]: 'a',
  [DAMMA]: 'u',
  [KASRA]: 'i',
  [FATHATAN]: `(?:ani?|ā${AT_STOP})`,
  [DAMMATAN]: 'uni?',
  [KASRATAN]: 'ini?',
};

const LONG_VOWELS: Record<string, string> = {
  [`${FATHA}ا`]: 'ā',
  [`${FATHA}ى`]: 'ā',
  [`${DAMMA}و`]: 'ū',
  [`${KASRA}ي`]: 'ī',
};

/** Words that are spelt without the alef of a long ā, or with a long vowel that is read short. */
const IRREGULAR_SPELLING =
  /لله|إله|هذ[اهي]|ذلك|لكن|رحمن|هؤلاء|أول[ئوي]|سموات|إسحق|إسمعيل|^[وف]?أنا$/;

function isUnmarked(letter: MarkedLetter | undefined): boolean {
  return letter?.vowel === '' && !letter.hasShadda;
}

function createConsonantPattern(letter: MarkedLetter, index: number): string {
  if ('أإ'.includes(letter.base)) {
    return letter.hasShadda ? '’’' : '’?';
  }
  if (letter.base === 'آ') {
    return '’?ā';
  }
  if (letter.base === 'ا' && index === 0) {
    return '[aiu]?';
  }
  const consonant = isUnmarked(letter) ? '' : (CONSONANTS[letter.base] ?? '');
  return consonant.repeat(letter.hasShadda ? 2 : 1);
}

function createVowelPattern(word: MarkedWord, index: number, precedesWasl: boolean): string {
  const [letter, next, afterNext] = word.letters.slice(index);
  const short = VOWELS[letter?.vowel ?? ''] ?? '';
  const long = isUnmarked(next) ? LONG_VOWELS[`${letter?.vowel}${next?.base}`] : undefined;
  if (IRREGULAR_SPELLING.test(word.plain) && (long || letter?.vowel === FATHA) && next) {
    return `[${short}${long ?? 'ā'}]`;
  }
  if (long) {
    const endsWord = !afterNext || (afterNext.base === 'ا' && index + 3 === word.letters.length);
    const isPrefixOfWasl = /^[وف]?[وفكتل]ا$/.test(word.plain.slice(0, index + 2)) && !endsWord;
    const isOpenSyllable = afterNext && VOWELS[afterNext.vowel] && !afterNext.hasShadda;
    const canBeShort = endsWord ? precedesWasl : isPrefixOfWasl && !isOpenSyllable;
    return canBeShort ? `[${short}${long}]` : long;
  }
  if (next) {
    // Dawud is spelt with one waw for both the consonant and the long vowel.
    return letter?.base === 'و' && word.plain.endsWith('داود') ? 'ū' : short;
  }
  const pronounVowel = letter?.base === 'ه' ? { u: '|ū', i: '|ī' }[short] : undefined;
  return `(?:${short}${pronounVowel ?? ''}|${AT_STOP})`;
}

/**
 * Returns a pattern for the readings of `word` in a transliteration without spaces or hyphens.
 * `precedesWasl` is true if the next word starts with a connecting alef, which shortens a vowel.
 */
export function createWordPattern(word: MarkedWord, precedesWasl: boolean): string {
  const pattern = word.letters
    .map((letter, index) =>
      letter.base === 'ة'
        ? `(?:t${VOWELS[letter.vowel] ?? ''}|h${AT_STOP})`
        : createConsonantPattern(letter, index) + createVowelPattern(word, index, precedesWasl),
    )
    .join('');
  // At a stop, a final -iya or -uwa is read as a long vowel.
  return pattern
    .replace(`iy(?:a|${AT_STOP})`, `(?:iya|ī${AT_STOP})`)
    .replace(`uw(?:a|${AT_STOP})`, `(?:uwa|(?:ū|uw)${AT_STOP})`);
}
