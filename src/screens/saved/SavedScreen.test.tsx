import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';
import { findDua, getDuas } from '../../content';

const DUA_IDS = ['setting-out-on-a-journey', 'on-waking', 'rabbi-zidni-ilma'];
const EMPTY_SENTENCE = 'Save a dua to see it here.';

const createItems = duaIds => duaIds.map((duaId, index) => ({ duaId, savedAt: index + 1 }));
const getToggleName = duaId => `Save: ${findDua(duaId).title}`;
const toggleDua = duaId => press(getToggleName(duaId), 'checkbox');
const openSaved = duaIds => renderApp({ link: 'Saved', savedItems: createItems(duaIds) });
const listToggleNames = () =>
  screen.getAllByRole('checkbox').map(toggle => toggle.props.accessibilityLabel);

test('the empty state has a sentence, an ayah and a way to the library', async () => {
  await openSaved([]);

  expect(screen.getByText(EMPTY_SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText(findDua('rabbana-taqabbal-minna').arabic)).toBeOnTheScreen();
  expect(screen.getByText('Qur’an 2:127')).toBeOnTheScreen();
  await press('Browse the library');

  expect(screen.getByRole('button', { name: 'The 99 Names' })).toBeOnTheScreen();
});

test('lists duas in saved order, not in library order', async () => {
  await openSaved(DUA_IDS);

  expect(listToggleNames()).toEqual(DUA_IDS.map(getToggleName));
});

test('a saved dua opens after a restart with the library in another order', async () => {
  const app = await renderApp({ link: 'DuaDetail?duaId=on-waking' });
  await press('Save', 'checkbox');

  await app.restart(() => {
    getDuas().reverse();
    app.services.reminderScheduler.launchLink = 'Saved';
  });
  await press(new RegExp(`^${findDua('on-waking').title},`));
  getDuas().reverse();

  expect(screen.getByText(findDua('on-waking').translation)).toBeOnTheScreen();
});

test('unsaving removes the record at once and lowers the count', async () => {
  const app = await openSaved(DUA_IDS);

  await toggleDua('on-waking');

  expect(app.readRecord('savedItems').map(item => item.duaId)).toEqual([DUA_IDS[0], DUA_IDS[2]]);
  expect(screen.getByText('2 duas')).toBeOnTheScreen();
});

test('saving again restores position and savedAt, in any order', async () => {
  const app = await openSaved(DUA_IDS);

  for (const index of [0, 1, 1, 0]) {
    await toggleDua(DUA_IDS[index]);
  }

  expect(app.readRecord('savedItems')).toEqual(createItems(DUA_IDS));
});

test('a dua unsaved on its own screen is dimmed on return', async () => {
  await openSaved(['on-waking']);

  await press(/^On waking,/);
  await press('Save', 'checkbox');
  await press('Back');

  expect(screen.getByRole('button', { name: /removed from Saved$/ })).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_SENTENCE)).toBeNull();
});

test('an id that the library lacks is kept and not shown', async () => {
  const duaIds = ['on-waking', 'unknown-id'];
  const app = await openSaved(duaIds);

  await toggleDua('on-waking');
  await toggleDua('on-waking');

  expect(screen.getByText('1 dua')).toBeOnTheScreen();
  expect(app.readRecord('savedItems')).toEqual(createItems(duaIds));
});

test('a repeated id is listed once', async () => {
  await openSaved(['on-waking', 'on-waking']);

  expect(listToggleNames()).toEqual(['Save: On waking']);
});

test('a failed read is not shown as an empty list, and can be retried', async () => {
  const { services } = await renderApp({
    link: 'Saved',
    savedItems: createItems(['on-waking']),
    arrange: ({ storage }) => (storage.unreadableKeys = ['savedItems']),
  });
  expect(screen.getByText('Your saved duas could not be opened')).toBeOnTheScreen();

  services.storage.unreadableKeys = [];
  await press('Try again');

  expect(listToggleNames()).toEqual(['Save: On waking']);
});
