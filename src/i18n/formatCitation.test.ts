import { findDua } from '../content';
import { formatCitation } from './formatCitation';
import { getI18n } from './getI18n';

const { t } = getI18n('en');

test('cites the strongest source', () => {
  expect(formatCitation(t, findDua('on-waking'))).toBe('Sahih al-Bukhari 6312');
});

test('leads with the record of the occasion when the wording is from another', () => {
  expect(formatCitation(t, findDua('stoning-jamarat'))).toBe(
    'Sahih al-Bukhari 1751; wording from Sahih Muslim 385',
  );
});
