import { isLatin } from './normalizeText';

const MIN_STEM_LENGTH = 3;

/** Each rule is the ending of an inflected English word and the ending of its stem. */
const ENGLISH_RULES: [string, string][] = [
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
  ['ed', ''],
  ['ed', 'e'],
  ['ied', 'y'],
  ['ing', ''],
  ['ing', 'e'],
  ['ness', ''],
  ['iness', 'y'],
  ['ful', ''],
  ['ment', ''],
  ['ion', ''],
  ['ion', 'e'],
  ['ance', ''],
  ['ance', 'e'],
  ...Array.from('bdglmnpt').flatMap((letter): [string, string][] => [
    [`${letter}${letter}ing`, letter],
    [`${letter}${letter}ed`, letter],
  ]),
];

const ARABIC_PREFIXES = ['', 'ال', 'وال', 'بال', 'لل', 'و', 'ب', 'ل'];
const ARABIC_SUFFIXES = ['', 'ه', 'ي', 'ا', 'ك', 'ها', 'نا', 'ات', 'ين', 'تي'];
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?=..)/;

function replaceEnding(word: string, ending: string, replacement: string): string[] {
  return word.endsWith(ending) ? [word.slice(0, word.length - ending.length) + replacement] : [];
}

function isStem(stem: string): boolean {
  return stem.length >= MIN_STEM_LENGTH;
}

function listEnglishInflections(word: string): string[] {
  const stems = ENGLISH_RULES.flatMap(([ending, base]) => replaceEnding(word, ending, base));
  const forms: string[] = [];
  for (const stem of [word, ...stems].filter(isStem)) {
    forms.push(stem);
    for (const [ending, base] of ENGLISH_RULES) {
      if (stem.endsWith(base)) {
        forms.push(stem.slice(0, stem.length - base.length) + ending);
      }
    }
  }
  return forms;
}

function listArabicInflections(word: string): string[] {
  const bareWord = word.replace(ARABIC_ARTICLE, '');
  const bases = bareWord === word ? [word, word.replace(/^[وبل]/, '')] : [bareWord];
  const stems = bases.flatMap(base =>
    ARABIC_SUFFIXES.flatMap(suffix => replaceEnding(base, suffix, '')),
  );
  const forms = [bareWord, `ال${bareWord}`];
  for (const stem of new Set(stems.filter(isStem))) {
    for (const prefix of ARABIC_PREFIXES) {
      forms.push(...ARABIC_SUFFIXES.map(suffix => prefix + stem + suffix));
    }
  }
  return forms;
}

/** Lists candidate forms of a normalised word. Most are not words: look them up in a vocabulary. */
export function listInflections(word: string): string[] {
  return isLatin(word) ? listEnglishInflections(word) : listArabicInflections(word);
}
