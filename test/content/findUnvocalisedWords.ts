import { DAMMA, FATHA, FATHATAN, KASRA, splitLetters, type MarkedWord } from './splitLetters';

/** The letters before the lam of the article: ال, وال, بال, لل. */
const ARTICLE_PREFIX = /^[وف]?(?:[بكت]?ا|ل)$/;

function isVocalised({ letters, plain }: MarkedWord, index: number): boolean {
  const [previous, letter, next] = [letters[index - 1], letters[index], letters[index + 1]];
  if (!letter) {
    return true;
  }
  const isUnmarked = letter.vowel === '' && !letter.hasShadda;
  const followsFatha = previous?.vowel === FATHA || previous?.vowel === FATHATAN;
  switch (letter.base) {
    case 'آ':
      return isUnmarked;
    case 'ى':
      return isUnmarked && followsFatha;
    case 'ا': {
      const isSilent = !previous || previous.vowel === KASRA || (previous.base === 'و' && !next);
      return isUnmarked && (followsFatha || isSilent);
    }
  }
  if (!isUnmarked) {
    return letter.vowel.length === 1;
  }
  const isAssimilatedLam =
    letter.base === 'ل' && ARTICLE_PREFIX.test(plain.slice(0, index)) && next?.hasShadda === true;
  return (
    isAssimilatedLam || [`${DAMMA}و`, `${KASRA}ي`].includes(`${previous?.vowel}${letter.base}`)
  );
}

/**
 * Returns the words of `arabic` in which a consonant has no vowel or sukun, or more than one, or
 * an alef carries a mark. A long vowel and an assimilated article need no mark.
 */
export function findUnvocalisedWords(arabic: string): string[] {
  return splitLetters(arabic)
    .filter(word => !word.letters.every((_, index) => isVocalised(word, index)))
    .map(word => word.text);
}
