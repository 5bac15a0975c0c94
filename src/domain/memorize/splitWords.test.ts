import { getDuas } from '../../content';
import { TEXT_LAYERS } from '../preferences';
import { splitWords } from './splitWords';

test('an ayah marker and a line break belong to the preceding word', () => {
  expect(splitWords('أحد ۝ الله\nالصمد')).toEqual([
    { text: 'أحد', endsAyah: true, endsPassage: false },
    { text: 'الله', endsAyah: false, endsPassage: true },
    { text: 'الصمد', endsAyah: false, endsPassage: false },
  ]);
});

test('the words of every layer of every dua join to its exact text', () => {
  const texts = getDuas().flatMap(dua => TEXT_LAYERS.map(layer => dua[layer]));

  const joinedTexts = texts.map(text =>
    splitWords(text)
      .map(word => `${word.text}${word.endsAyah ? ' ۝' : ''}${word.endsPassage ? '\n' : ' '}`)
      .join('')
      .trimEnd(),
  );

  expect(joinedTexts).toEqual(texts);
});
