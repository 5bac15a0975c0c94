import { parseSourceRef } from './parseSourceRef';

test.each([
  ['bukhari:6312', 'bukhari', '6312'],
  ['nasai-amal:9', 'nasai-amal', '9'],
  ['tirmidhi:3604b', 'tirmidhi', '3604b'],
  ['quran:2:285-286', 'quran', '2:285-286'],
])('parses %s', (ref, collection, number) => {
  expect(parseSourceRef(ref)).toEqual({ collection, number });
});

test.each(['malik:1', 'bukhari', 'bukhari:2:255', 'quran:2'])('rejects %s', ref => {
  expect(() => parseSourceRef(ref)).toThrow(ref);
});
