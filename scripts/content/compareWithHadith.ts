import type { Letter, Occurrence, ParsedArabic } from './types';

const FATHA_OR_FATHATAN = /[\u064B\u064E]/;
const SUKUN = '\u0652';
const LONG_VOWEL_PAIRS = ['\u064Fو', '\u0650ي'];

/** Editions write these words joined to, or apart from, a neighbour: بعدما, بعد ما. */
const JOINABLE_WORDS = ['ما', 'لا', 'يا', 'و'];

/** One letter with its neighbours. */
interface LetterContext extends Letter {
  previous?: Letter;
  next?: Letter;
}

function addContext(letters: Letter[]): LetterContext[] {
  return letters.map((letter, index) => ({
    ...letter,
    previous: letters[index - 1],
    next: letters[index + 1],
  }));
}

function isAlefMaqsura(letter: LetterContext): boolean {
  const isUnmarked = letter.vowel === '' && !letter.hasShadda;
  return isUnmarked && FATHA_OR_FATHATAN.test(letter.previous?.vowel ?? '');
}

/** Compares the forms that `parseArabic` folds together. The seats ء, ؤ and ئ are one letter. */
function isSameLetter(actual: LetterContext, expected: LetterContext): boolean {
  if ('ءؤئ'.includes(actual.base)) {
    return true;
  }
  if ('ىي'.includes(actual.base)) {
    const isAmbiguous = expected.previous?.vowel === '';
    return isAmbiguous || (actual.base === 'ى') === isAlefMaqsura(expected);
  }
  return actual.base === expected.base || (expected.base === 'ا' && !expected.word.isVocalised);
}

function isSameVowel(actual: LetterContext, expected: LetterContext): boolean {
  const isPauseForm = !actual.next && [actual.vowel, expected.vowel].includes(SUKUN);
  if (isPauseForm || expected.vowel === '' || expected.base === 'ا') {
    return true;
  }
  if (expected.vowel === SUKUN) {
    // Some editions keep a final sukun before a connecting alef, or put one on a long vowel.
    const precedesConnectingAlef = actual.next?.base === 'ا' && actual.next.indexInWord === 0;
    const isLongVowel = LONG_VOWEL_PAIRS.includes(`${actual.previous?.vowel}${actual.base}`);
    if (actual.vowel === '' ? isLongVowel : precedesConnectingAlef) {
      return true;
    }
  }
  return actual.vowel === expected.vowel;
}

function isSameWordBoundary(actual: LetterContext, expected: LetterContext): boolean {
  if (!actual.previous || (actual.indexInWord === 0) === (expected.indexInWord === 0)) {
    return true;
  }
  const wordStart = actual.indexInWord === 0 ? actual : expected;
  return [wordStart, wordStart.previous].some(letter =>
    JOINABLE_WORDS.includes(letter?.word.key ?? ''),
  );
}

function findDifference(actual: LetterContext, expected: LetterContext): string | undefined {
  if (!isSameWordBoundary(actual, expected)) {
    return 'word boundary differs';
  }
  if (!isSameLetter(actual, expected)) {
    return 'letter differs';
  }
  if (!isSameVowel(actual, expected)) {
    return actual.vowel === '' ? 'vowel is missing' : 'vowel differs';
  }
  return expected.hasShadda && !actual.hasShadda ? 'shadda is missing' : undefined;
}

/** Returns one fault for each letter of `passage` that departs from `occurrence`. */
export function compareWithHadith(passage: ParsedArabic, occurrence: Occurrence): string[] {
  const expectedLetters = addContext(occurrence.letters);
  return addContext(passage.letters).flatMap((actual, index) => {
    const expected = expectedLetters[index];
    const difference = expected && findDifference(actual, expected);
    return difference
      ? `${difference} at ${actual.base} in "${actual.word.text}"; ${occurrence.record.ref} has "${expected.word.text}"`
      : [];
  });
}
