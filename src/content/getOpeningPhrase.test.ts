import { getOpeningPhrase } from './getOpeningPhrase';

const arabic = 'سبحان الله، والحمد لله\nالله أكبر';

test('replaces the comma at a cut with an ellipsis', () => {
  expect(getOpeningPhrase({ arabic, openingWordCount: 2 })).toBe('سبحان الله …');
});

test('returns a whole dua on one line without an ellipsis', () => {
  expect(getOpeningPhrase({ arabic, openingWordCount: 6 })).toBe(
    'سبحان الله، والحمد لله الله أكبر',
  );
});
