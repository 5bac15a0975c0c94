import { screen } from '@testing-library/react-native';
import { findDua } from '../../src/content';
import { press, renderApp, typeText } from '../renderApp';

const SEARCH_FIELD = 'Search in English or Arabic';
const TRAVEL_DUA_ROW = /^Setting out on a journey/;

test('check 1: on a fresh install with location denied, a dua shows three texts and its source', async () => {
  await renderApp({
    isFreshInstall: true,
    arrange: ({ locationSource }) => (locationSource.permission.answer = 'blocked'),
  });
  for (const name of ['Begin', 'Skip', 'Continue', 'Allow location', 'Skip']) {
    await press(name);
  }

  await press('Library', 'tab');
  await press(/^Waking/);
  await press(/^On waking, Sahih, Sahih al-Bukhari 6312/);

  const dua = findDua('on-waking');
  for (const text of [dua.arabic, dua.translit, dua.translation, 'Sahih al-Bukhari 6312']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each(['duaa safar', 'سبحان الذي سخر لنا هذا'])(
  'check 5: searching "%s" finds the travel dua',
  async query => {
    await renderApp({ link: 'Tabs/Library' });

    await typeText(SEARCH_FIELD, query);

    expect(screen.getByRole('button', { name: TRAVEL_DUA_ROW })).toBeOnTheScreen();
  },
);

test('check 6: an unsaved dua stays dimmed until Saved is closed', async () => {
  const duaIds = ['on-waking', 'rabbi-zidni-ilma', 'setting-out-on-a-journey'];
  await renderApp({
    link: 'Tabs/Library',
    savedItems: duaIds.map((duaId, savedAt) => ({ duaId, savedAt })),
  });
  await press('Saved');

  await press('Save: On waking', 'checkbox');

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  expect(screen.getByRole('button', { name: /^On waking.*removed from Saved$/ })).toBeOnTheScreen();

  await press('Close');
  await press('Saved');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.queryByText('On waking')).toBeNull();
});
