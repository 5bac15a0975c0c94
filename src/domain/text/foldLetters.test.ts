import { foldLetters } from './foldLetters';

test.each([
  ['case and accents', 'SÃO Paulo', 'sao paulo'],
  ['Turkish dotted and dotless i', 'İstanbul Diyarbakır', 'istanbul diyarbakir'],
  ['Latin letters with no decomposition', 'Łódź Tromsø Gießen', 'lodz tromso giessen'],
  ['transliteration marks', 'Subḥāna', 'subhana'],
  ['vowel marks and tatweel', 'رَبَّـــنَا', 'ربنا'],
  ['alef forms', 'أ إ آ ٱ', 'ا ا ا ا'],
  ["Qur'anic signs", 'رَبَّنَآ بِهِۦ ۚ', 'ربنا به '],
  ['teh marbuta and alef maksura', 'مكة على', 'مكه علي'],
  ['Persian and Urdu letters', 'مکہ دہلی', 'مكه دهلي'],
  ['presentation forms', '\ufefb', 'لا'],
  ['directional marks and joiners', '\u200fد\u200cبي', 'دبي'],
  ['Arabic and Persian digits', '٦ ۶', '6 6'],
])('folds %s', (_, text, expected) => {
  expect(foldLetters(text)).toBe(expected);
});
