import { findFaults } from '../../test/content/findFaults';
import { findDua, getDuas } from '.';

const PLACEHOLDER_NAME = /fulān|Abī Salamah|Qays/i;

describe('a dua whose wording is quoted from a report about another occasion', () => {
  test.each([
    ['after-a-bad-dream', 'muslim:2262'],
    ['after-a-good-dream', 'bukhari:6985'],
    ['alhamdulillah-at-bedtime', 'bukhari:5362'],
    ['allahu-akbar-at-bedtime', 'bukhari:5362'],
    ['distraction-in-prayer', 'muslim:2203'],
    ['dogs-barking-at-night', 'adab:1233'],
    ['entering-home', 'adab:1094'],
    ['going-up-and-down', 'bukhari:2993'],
    ['refuge-from-satan', 'quran:7:200'],
    ['salam-on-the-prophet', 'nasai:1282'],
    ['stoning-jamarat', 'bukhari:1751'],
    ['subhanallah-at-bedtime', 'bukhari:5362'],
    ['thousand-good-deeds-tasbih', 'muslim:2698'],
    ['twenty-five-of-each-after-prayer', 'nasai:1350'],
  ])('%s has %s, the record of its occasion, first in contextRefs', (duaId, expectedRef) => {
    const dua = findDua(duaId);
    expect(dua?.isWordingFromAnotherOccasion && dua.contextRefs?.[0]).toBe(expectedRef);
  });
});

test('the translation prompts for a name where the wording has one to replace', () => {
  const faults = findFaults(
    getDuas().filter(dua => PLACEHOLDER_NAME.test(dua.translit)),
    dua => !dua.translation.includes('[name the person') && 'translation has no prompt',
  );
  expect(faults).toEqual([]);
});
