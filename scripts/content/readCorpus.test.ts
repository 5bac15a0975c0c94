import { join } from 'node:path';
import { readCorpus } from './readCorpus';

test('names a directory that does not exist', () => {
  expect(() => readCorpus(join(__dirname, 'missing'))).toThrow(/missing" does not exist/);
});

test('names the file that a directory lacks', () => {
  expect(() => readCorpus(__dirname)).toThrow('has no quran.jsonl');
});
