import { fireEvent, screen } from '@testing-library/react-native';
import { countRenders, getCounter, tapCounter } from '../../../test/counterQueries';
import { press, renderApp } from '../../../test/renderApp';

const openTasbeeh = (scenario = {}) => renderApp({ link: 'Tasbeeh', ...scenario });

test('opens on the first dhikr with its cited count and keeps the screen awake', async () => {
  const { services } = await openTasbeeh();

  expect(screen.getByRole('radio', { name: 'SubhanAllah' })).toBeChecked();
  expect(screen.getByText('33 times after each prayer · Sahih Muslim 597')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  expect(services.screenWakeLock.isAwake).toBe(true);
});

test('a tap on the text or the hint counts once', async () => {
  await openTasbeeh();

  fireEvent.press(screen.getByText('Glory be to Allah.'));
  fireEvent.press(screen.getByText('Tap anywhere to count'));

  expect(getCounter()).toHaveAccessibleName('Count, 2 of 33');
});

test('100 fast taps count 100, with the success haptic only at the target', async () => {
  const { services } = await openTasbeeh();
  await press('Astaghfirullah', 'radio');

  await tapCounter(100);

  expect(getCounter()).toHaveAccessibleName('Count, 100 of 100');
  expect(services.haptics.triggered).toEqual([...Array(99).fill('tick'), 'success']);
  expect(screen.getByText('Complete. Tap to begin another round')).toBeOnTheScreen();
});

test('past the target, the count continues in rounds', async () => {
  const { services } = await openTasbeeh();
  await press('‘Adada khalqihi', 'radio');

  await tapCounter(7);

  expect(getCounter()).toHaveAccessibleName('Count, 7, Round 3 · 1 of 3');
  expect(services.haptics.triggered.filter(kind => kind === 'success')).toHaveLength(2);
});

test('the free count has no target', async () => {
  const { services } = await openTasbeeh();
  await press('Free count', 'radio');

  await tapCounter(34);

  expect(getCounter()).toHaveAccessibleName('Count, 34');
  expect(services.haptics.triggered).not.toContain('success');
});

test('a tap renders only the counter', async () => {
  await openTasbeeh();

  const renders = await countRenders(tapCounter);

  expect(renders.inCounter).toBeGreaterThan(0);
  expect(renders.outsideCounter).toBe(0);
});

test('undo takes back one tap', async () => {
  await openTasbeeh();
  await tapCounter(2);

  await press('Undo');

  expect(getCounter()).toHaveAccessibleName('Count, 1 of 33');
});

test('a short count resets with no question', async () => {
  await openTasbeeh();
  await tapCounter(9);

  await press('Reset the count');

  expect(getCounter()).toHaveAccessibleName('Count, 0 of 33');
});

test.each([
  ['Reset the count', 'button', 'Cancel', 'Count, 10 of 33'],
  ['Reset the count', 'button', 'Reset', 'Count, 0 of 33'],
  ['Astaghfirullah', 'radio', 'Cancel', 'Count, 10 of 33'],
  ['Astaghfirullah', 'radio', 'Change', 'Count, 0 of 100'],
])(
  'with a long count, the %s %s asks first, and %s gives "%s"',
  async (name, role, answer, expected) => {
    await openTasbeeh();
    await tapCounter(10);

    await press(name, role);
    expect(screen.getByText('Your count of 10 will be cleared.')).toBeOnTheScreen();
    await press(answer);

    expect(getCounter()).toHaveAccessibleName(expected);
  },
);

test('moving on from a met target asks nothing', async () => {
  await openTasbeeh();
  await tapCounter(33);

  await press('Alhamdulillah', 'radio');

  expect(getCounter()).toHaveAccessibleName('Count, 0 of 33');
});

test('pressing the selected chip keeps the count', async () => {
  await openTasbeeh();
  await tapCounter(2);

  await press('SubhanAllah', 'radio');

  expect(getCounter()).toHaveAccessibleName('Count, 2 of 33');
});

test('the count remains when the screen is closed and opened', async () => {
  await openTasbeeh();
  await tapCounter(2);

  await press('Close');
  await press('Tasbeeh');

  expect(getCounter()).toHaveAccessibleName('Count, 2 of 33');
});

test('the Arabic interface shows no Latin text', async () => {
  await openTasbeeh({ settings: { language: 'ar' } });

  expect(screen.getByText('33 مرة دبر كل صلاة · صحيح مسلم 597')).toBeOnTheScreen();
  expect(screen.queryAllByText(/[a-z]/i)).toEqual([]);
});
