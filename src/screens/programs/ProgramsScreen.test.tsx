import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';

const morningInstant = Date.parse('2027-01-11T07:40:00Z');
const completedMorning = {
  programId: 'morning',
  stepIndex: 0,
  count: 0,
  updatedAt: morningInstant,
  completedAt: morningInstant,
};
const unfinishedRun = (programId, updatedAt) => ({
  programId,
  stepIndex: 5,
  count: 0,
  updatedAt: Date.parse(updatedAt),
  completedAt: null,
});
const getButton = name => screen.getByRole('button', { name });

describe('the Programs tab', () => {
  const link = 'Tabs/Programs';

  test('lists the five programs with their length', async () => {
    await renderApp({ link });

    expect(screen.getAllByRole('button', { name: /\d+ steps · about \d+ min$/ })).toHaveLength(5);
  });

  test('shows the state of each run', async () => {
    await renderApp({
      link,
      programRuns: [completedMorning, unfinishedRun('evening', '2027-01-11T13:00:00Z')],
    });

    expect(getButton('Morning adhkar, Completed at 07:40')).toBeOnTheScreen();
    expect(getButton(/^Evening adhkar, Continue from step 6 of/)).toBeOnTheScreen();
  });

  test('drops a completion when the date changes', async () => {
    const app = await renderApp({ link, programRuns: [completedMorning] });

    await app.setNow('2027-01-12T00:01:00Z');

    expect(getButton(/^Morning adhkar, \d+ steps/)).toBeOnTheScreen();
  });

  test.each([/^Morning adhkar/, /^Before sleep/])('opens the intro note of %s', async name => {
    await renderApp({ link });

    await press(name);

    expect(getButton('Begin')).toBeOnTheScreen();
  });
});

describe('the suggestion on Today', () => {
  const now = '2027-01-11T09:00:00Z';

  test.each([
    [[], /^Morning adhkar, For this time · \d+ steps$/],
    [
      [unfinishedRun('morning', '2027-01-11T08:00:00Z')],
      /^Morning adhkar, Continue from step 6 of/,
    ],
    [[completedMorning], /^Morning adhkar, Completed at 07:40$/],
  ])('shows the state of the run (%#)', async (programRuns, expectedName) => {
    await renderApp({ now, programRuns });

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  test('follows the clock when there is no location', async () => {
    const app = await renderApp({ now, currentLocation: null });

    await app.setNow('2027-01-11T22:00:00Z');

    expect(getButton(/^Before sleep/)).toBeOnTheScreen();
  });
});
