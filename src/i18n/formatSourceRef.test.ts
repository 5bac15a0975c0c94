import { formatSourceRef } from './formatSourceRef';
import { getI18n } from './getI18n';

test.each([
  ['en', 'bukhari:6312', 'Sahih al-Bukhari 6312'],
  ['en', 'quran:2:285-286', 'Qur’an 2:285-286'],
  ['ar', 'muslim:2723', 'صحيح مسلم 2723'],
  ['ar', 'quran:112:1-4', 'القرآن الكريم \u200e112:1-4'],
])('in %s, %s is formatted as %s', (language, sourceRef, expected) => {
  expect(formatSourceRef(getI18n(language).t, sourceRef)).toBe(expected);
});
