import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import fixture from '../test/fixtures/storedFormatVersion1.json';
import { allReminders } from '../test/reminderSettings';
import { press, renderApp, settle } from '../test/renderApp';

describe('a reminder that falls due', () => {
  const scenario = { settings: { reminders: { ...allReminders, offsetMin: 10 } } };
  const title = 'Asr in 10 minutes';

  test('shows as a banner', async () => {
    const app = await renderApp(scenario);

    await app.setNow('2027-01-11T13:46:00Z');

    expect(screen.getByRole('button', { name: `${title}, 13:56 in Manchester` })).toBeOnTheScreen();
  });

  test('shows once above a sheet', async () => {
    const app = await renderApp({ ...scenario, link: 'PrayerDetail?prayer=asr' });

    await app.setNow('2027-01-11T13:46:00Z');

    expect(screen.getAllByText(title, { includeHiddenElements: true })).toHaveLength(1);
  });

  test('does not return after it is dismissed', async () => {
    const app = await renderApp(scenario);
    await app.setNow('2027-01-11T13:46:00Z');

    await press('Dismiss');
    await app.setNow('2027-01-11T13:47:00Z');

    expect(screen.queryByText(title)).toBeNull();
  });

  test('leaves by itself before its wording is out of date', async () => {
    const app = await renderApp(scenario);
    await app.setNow('2027-01-11T13:46:00Z');

    await app.setNow('2027-01-11T13:47:00Z');

    expect(screen.queryByText(title)).toBeNull();
  });

  test('in the background shows no banner later', async () => {
    const app = await renderApp(scenario);

    await app.reopenAfter(() => app.services.clock.setNow(Date.parse('2027-01-11T13:46:30Z')));
    await app.setNow('2027-01-11T13:47:00Z');

    expect(screen.queryByText(title)).toBeNull();
  });

  test('shows no banner for Dhuhr when the clock jumps to Isha', async () => {
    const app = await renderApp({ ...scenario, now: '2027-01-11T11:00:00Z' });

    await app.setNow('2027-01-11T18:05:00Z');

    expect(screen.getAllByText(/ in 10 minutes$/).map(text => text.props.children)).toEqual([
      ['Isha in 10 minutes'],
    ]);
  });

  test('opens its program when the banner is pressed', async () => {
    const app = await renderApp(scenario);
    await app.setNow('2027-01-11T17:30:00Z');

    await press(/^Evening adhkar, Close the day/);

    expect(screen.getByRole('heading', { name: 'Evening adhkar' })).toBeOnTheScreen();
  });
});

describe('a pressed notification', () => {
  test('that launched the app opens the evening program once', async () => {
    await renderApp({ link: 'Program?programId=evening' });

    await press('Close');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('closes an open sheet', async () => {
    const { services } = await renderApp({ link: 'PrayerDetail?prayer=asr' });

    await settle(() => services.reminderScheduler.pressNotification('Program?programId=evening'));
    await press('Close');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('is not covered by an open dialog', async () => {
    const { services } = await renderApp({ link: 'Settings' });
    await press(/^Erase my data/);

    await settle(() => services.reminderScheduler.pressNotification('Program?programId=evening'));

    expect(screen.queryByText('Cancel', { includeHiddenElements: true })).toBeNull();
  });

  test('for a prayer returns to Today from another screen', async () => {
    const { services } = await renderApp({ link: 'Tabs/Library' });
    await press('Tasbeeh');

    await settle(() => services.reminderScheduler.pressNotification('Tabs/Today'));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

describe('stored data', () => {
  const keys = Object.keys(fixture);

  test('of format version 1 opens on Today', async () => {
    await renderApp({
      arrange: ({ storage }) =>
        keys.forEach(key => storage.items.set(key, JSON.stringify(fixture[key]))),
    });

    expect(screen.getByRole('checkbox', { name: /^Dhuhr/ })).toBeChecked();
  });

  test.each(keys)('with %s truncated still opens', async key => {
    await renderApp({ arrange: ({ storage }) => storage.items.set(key, '{"version":1,"da') });

    expect(screen.getByRole('button', { name: /^(Begin|Settings)$/ })).toBeOnTheScreen();
  });

  test('that cannot be read is reported instead of starting first launch', async () => {
    await renderApp({ arrange: ({ storage }) => (storage.unreadableKeys = ['settings']) });

    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
    expect(screen.queryByText('Begin')).toBeNull();
  });

  test('that cannot be saved is reported, and saved when the banner is pressed', async () => {
    const app = await renderApp({ arrange: ({ storage }) => (storage.isWriteFailing = true) });
    await press(/^Fajr/, 'checkbox');
    app.services.storage.isWriteFailing = false;

    await press(/^Your change was not saved/);

    expect(app.readRecord('prayedMark').prayers).toEqual(['fajr']);
    expect(screen.queryByText('Your change was not saved')).toBeNull();
  });
});

test('a render error shows a recovery screen that starts the app again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ link: 'PrayerDetail?prayer=unknown' });

  await press('Start again');

  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  consoleError.mockRestore();
});

test.each([
  [true, false],
  [false, true],
])('with Reduce Motion %s, whether a sheet slides in is %s', async (isReduced, isSliding) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isReduced);
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: 'Asr details' }));

  const [{ translateY }] = getAnimatedStyle(screen.getByTestId('sheet-panel')).transform;
  expect(translateY > 0).toBe(isSliding);
  await settle();
});
