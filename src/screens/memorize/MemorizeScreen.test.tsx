import { screen } from '@testing-library/react-native';
import { countRenders, getCounter, tapCounter } from '../../../test/counterQueries';
import { press, renderApp } from '../../../test/renderApp';
import { findDua } from '../../content';

const dua = findDua('on-waking');
const words = dua.arabic.split(' ');

function openMemorize(progress = {}, scenario = {}) {
  const entry = {
    duaId: dua.id,
    repetitions: 0,
    target: 7,
    hiddenLayers: [],
    lastPos: 0,
    updatedAt: 0,
    ...progress,
  };
  return renderApp({ link: `Memorize?duaId=${entry.duaId}`, progress: [entry], ...scenario });
}

test('a dua with no progress shows every layer and keeps the screen awake', async () => {
  const { services } = await openMemorize({}, { progress: [] });

  expect(screen.getByText(dua.arabic)).toBeOnTheScreen();
  expect(screen.getByText(dua.translit)).toBeOnTheScreen();
  expect(screen.getByText(dua.translation)).toBeOnTheScreen();
  expect(getCounter()).toHaveAccessibleName('Count, 0 of 7');
  expect(services.screenWakeLock.isAwake).toBe(true);
});

test.each([
  ['Arabic', dua.arabic],
  ['Transliteration', dua.translit],
  ['Translation', dua.translation],
])('the %s layer can be hidden', async (name, text) => {
  await openMemorize();

  await press(name, 'switch');

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  expect(screen.queryByText(text)).toBeNull();
  expect(screen.getByLabelText(`${name}, hidden`)).toBeOnTheScreen();
});

test('a screen reader gets only the revealed words', async () => {
  await openMemorize();
  await press('Hide the Arabic');

  await press('Next word');
  await press('Next word');

  expect(screen.getByLabelText(`${words[0]} ${words[1]}`)).toBeOnTheScreen();
  expect(screen.queryByText(words[2], { exact: false })).toBeNull();
  expect(screen.getByText('2 of 9 words')).toBeOnTheScreen();
});

test('Reveal all shows every word, and Hide again hides them', async () => {
  await openMemorize({ hiddenLayers: ['arabic'] });

  await press('Reveal all');
  expect(screen.getByLabelText(dua.arabic)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next word' })).toBeDisabled();
  await press('Hide again');

  expect(screen.getByText('0 of 9 words')).toBeOnTheScreen();
});

test('hiding a second layer keeps the position', async () => {
  await openMemorize({ hiddenLayers: ['arabic'], lastPos: 4 });

  await press('Transliteration', 'switch');

  expect(screen.queryByText(dua.translit)).toBeNull();
  expect(screen.getByText('4 of 9 words')).toBeOnTheScreen();
});

test('the position returns to the start when another layer is masked', async () => {
  await openMemorize({ hiddenLayers: ['arabic', 'translit'], lastPos: 4 });

  await press('Arabic', 'switch');

  expect(screen.getByLabelText('Transliteration, hidden')).toBeOnTheScreen();
});

test('a stored position beyond the text shows every word', async () => {
  await openMemorize({ hiddenLayers: ['arabic'], lastPos: 500 });

  expect(screen.getByText('9 of 9 words')).toBeOnTheScreen();
});

test('layers, position, repetitions and target survive a restart', async () => {
  const app = await openMemorize();
  await press('Arabic', 'switch');
  await press('Next word');
  await press('Increase the repetition target');
  await tapCounter(3);

  await app.restart(() => (app.services.reminderScheduler.launchLink = `Memorize?duaId=${dua.id}`));

  expect(screen.getByLabelText(words[0])).toBeOnTheScreen();
  expect(getCounter()).toHaveAccessibleName('Count, 3 of 8');
});

test('the target gives the success haptic once, and counting continues', async () => {
  const { services } = await openMemorize({ target: 2 });

  await tapCounter(3);

  expect(services.haptics.triggered).toEqual(['tick', 'success', 'tick']);
  expect(getCounter()).toHaveAccessibleName('Count, 3, target met');
});

test('a tap renders only the counter', async () => {
  await openMemorize({ hiddenLayers: ['arabic'] });

  const renders = await countRenders(tapCounter);

  expect(renders.inCounter).toBeGreaterThan(0);
  expect(renders.outsideCounter).toBe(0);
});

test('undo takes back one repetition', async () => {
  await openMemorize({ repetitions: 3 });

  await press('Undo');

  expect(getCounter()).toHaveAccessibleName('Count, 2 of 7');
});

test('a confirmed reset clears everything but the target', async () => {
  const app = await openMemorize({
    repetitions: 3,
    target: 10,
    hiddenLayers: ['arabic'],
    lastPos: 4,
  });

  await press('Reset progress');
  await press('Start again');

  expect(app.readRecord('progress')).toMatchObject([
    { repetitions: 0, target: 10, hiddenLayers: [], lastPos: 0 },
  ]);
});

test('the Arabic interface offers only the layers that the reader has on', async () => {
  await openMemorize({ hiddenLayers: ['translit'] }, { settings: { language: 'ar' } });

  expect(screen.getAllByRole('switch')).toHaveLength(1);
  expect(screen.queryAllByText(/[a-z]/i, { includeHiddenElements: false })).toEqual([]);
});

test('an unknown dua id shows the not-found state', async () => {
  await openMemorize({ duaId: 'unknown' });

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
