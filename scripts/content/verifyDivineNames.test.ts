import { createTestCorpus } from '../../test/content/createTestCorpus';
import { verifyDivineNames } from './verifyDivineNames';

const corpus = createTestCorpus({ 'tirmidhi:1': 'اللَّهُ الَّذِي هُوَ الْمَلِكُ السَّلاَمُ الْمُؤْمِنُ' });

function verify(names: string) {
  const list = names.split(' ').map(arabic => ({ arabic }));
  return verifyDivineNames({ names: list, sourceRefs: ['tirmidhi:1'], contextRefs: [] }, corpus);
}

test('passes in the order of the record', () => {
  expect(verify('اللَّهُ الْمَلِكُ السَّلَامُ الْمُؤْمِنُ')).toEqual([]);
});

test('fails in another order', () => {
  expect(verify('اللَّهُ السَّلَامُ الْمَلِكُ الْمُؤْمِنُ')).toHaveLength(1);
});

test('fails on a changed vowel', () => {
  expect(verify('اللَّهُ الْمَلَكُ السَّلَامُ الْمُؤْمِنُ')).toHaveLength(1);
});
