import { screen } from '@testing-library/react-native';
import { sampleLocations } from '../../../test/fakes/sampleLocations';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { settingsRecord } from '../../store/records/settingsRecord';

const { corrections, reminders } = settingsRecord.defaultValue;

describe('prayer settings', () => {
  test('a chosen school is shown on its row and leaves Asr unchanged', async () => {
    await renderApp({ link: 'Settings', settings: { asr: 'hanafi' } });

    await press('School, Hanafi until you choose');
    await press('Maliki', 'radio');
    await press('Back');

    expect(screen.getByRole('button', { name: 'School, Maliki' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Asr time, Hanafi' })).toBeOnTheScreen();
  });

  test.each([
    ['Calculation method', /^Umm al-Qura/, { method: 'UmmAlQura' }],
    ['Asr time', /^Hanafi/, { asr: 'hanafi' }],
    ['High-latitude rule', /^Twilight angle/, { highLat: 'twilightAngle' }],
    ['Hijri date', /^2 days forward/, { hijriOffset: 2 }],
    ['Theme', /^Dark/, { theme: 'dark' }],
  ])('the %s row opens options that are stored', async (title, option, expected) => {
    const app = await renderApp({ link: 'Settings' });

    await press(new RegExp(`^${title}`));
    await press(option, 'radio');

    expect(screen.getByRole('radio', { name: option })).toBeChecked();
    expect(app.readRecord('settings')).toMatchObject(expected);
  });

  test('the preview follows the high-latitude rule', async () => {
    await renderApp({ link: 'HighLatitudeSetting', now: '2027-06-21T12:00:00Z' });
    expect(screen.getAllByText('01:11')).toHaveLength(2);

    await press(/^A seventh of the night/, 'radio');

    expect(screen.queryByText('01:11')).toBeNull();
    expect(screen.getByText('Isha (estimated)')).toBeOnTheScreen();
  });

  test('the Moonsighting Committee method is said to override the rule', async () => {
    await renderApp({ link: 'Settings', settings: { method: 'MoonsightingCommittee' } });

    await press('High-latitude rule, Set by your calculation method');

    expect(screen.getByText('Your method does not use this setting')).toBeOnTheScreen();
  });

  test('an offset of -1 on 1 Ramadan shows the last day of Sha‘ban', async () => {
    await renderApp({ link: 'HijriOffsetSetting', now: '2027-02-08T12:00:00Z' });
    expect(screen.getByRole('radio', { name: 'Not adjusted, 1 Ramadan 1448' })).toBeChecked();

    await press(/^1 day back/, 'radio');
    await press('Back');

    expect(screen.getByText(/30 Sha‘ban 1448/)).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  const link = 'CorrectionsSetting';

  test('a step moves the time here and on Today', async () => {
    await renderApp({ link });
    expect(screen.getByText('12:18')).toBeOnTheScreen();

    await press('Increase Dhuhr correction');
    expect(screen.getByText('12:19')).toBeOnTheScreen();
    await press('Back');

    expect(screen.getByRole('checkbox', { name: /^Dhuhr, 12:19/ })).toBeOnTheScreen();
  });

  test('the steppers stop at 30 minutes in each direction', async () => {
    await renderApp({ link, settings: { corrections: { ...corrections, fajr: -30, isha: 30 } } });

    expect(screen.getByRole('button', { name: 'Decrease Fajr correction' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Increase Isha correction' })).toBeDisabled();
  });

  test('a negative correction shows a warning', async () => {
    await renderApp({ link });
    expect(screen.queryByText(/before the prayer has really begun/)).toBeNull();

    await press('Decrease Maghrib correction');

    expect(screen.getByText(/before the prayer has really begun/)).toBeOnTheScreen();
  });

  test('reset clears every correction', async () => {
    const app = await renderApp({
      link: 'Settings',
      settings: { corrections: { ...corrections, fajr: -3, isha: 5 } },
    });

    await press(/^Time corrections, Fajr .−3 min, Isha .\+5 min$/);
    await press('Reset corrections');

    expect(app.readRecord('settings').corrections).toEqual(corrections);
  });

  test('without a location it offers to set one', async () => {
    await renderApp({ link, currentLocation: null });

    await press('Set location');

    expect(screen.getByRole('heading', { name: 'Location' })).toBeOnTheScreen();
  });
});

describe('location and display', () => {
  test('choosing a home city leaves the current location unchanged', async () => {
    await renderApp({ link: 'Settings' });

    await press('Home location, Not set');
    await press(/^Choose city/);
    await typeText('City name', 'cairo');
    await press(/^Cairo, Egypt/);

    expect(screen.getByRole('button', { name: /^Home location, Cairo/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Current location, Manchester/ })).toBeOnTheScreen();
  });

  test('the current location row says when home is in use', async () => {
    await renderApp({
      link: 'Settings',
      currentLocation: null,
      homeLocation: sampleLocations.london,
    });

    expect(screen.getByText('Using your home location')).toBeOnTheScreen();
  });

  test('choosing Arabic changes the language without leaving the screen', async () => {
    await renderApp({ link: 'Settings' });

    await press(/^Language/);
    await press('العربية', 'radio');

    expect(screen.getByRole('heading', { name: 'اللغة' })).toBeOnTheScreen();
  });

  test('the language can follow the phone again', async () => {
    await renderApp({ link: 'LanguageSetting', settings: { language: 'ar' } });

    await press('حسب الهاتف', 'radio');

    expect(screen.getByRole('radio', { name: 'Same as the phone' })).toBeChecked();
  });

  test('the text size row opens the reading options', async () => {
    await renderApp({ link: 'Settings' });

    await press('Text size, Medium');

    expect(screen.getByRole('heading', { name: 'Reading options' })).toBeOnTheScreen();
  });
});

describe('weather', () => {
  test('the description says that nothing is sent', async () => {
    await renderApp({ link: 'Settings' });

    expect(screen.getByText(/no weather provider and sends nothing/)).toBeOnTheScreen();
  });

  test('weather moments need no notification permission', async () => {
    const app = await renderApp({ link: 'Settings' });

    await press(/^Weather moments/, 'switch');

    expect(app.readRecord('settings').weatherMoments).toBe(true);
    expect(app.services.reminderScheduler.permission.promptCount).toBe(0);
  });

  test('background weather stays on after a refusal and lists its requirements', async () => {
    const { services } = await renderApp({ link: 'Settings' });
    services.reminderScheduler.permission.answer = 'blocked';

    await press(/^Background weather/, 'switch');

    expect(screen.getByRole('switch', { name: /^Background weather/ })).toBeChecked();
    expect(
      screen.getByText('• Weather moments turned on • Permission to notify you • A home location'),
    ).toBeOnTheScreen();
  });

  test('meeting each requirement removes the note and starts the background task', async () => {
    const { services } = await renderApp({
      link: 'Settings',
      settings: { backgroundWeather: true },
    });

    await press('Turn on weather moments');
    await press('Allow notifications');
    await press('Set home location');
    await press(/^Use my location/);

    expect(screen.queryByText('Background weather still needs')).toBeNull();
    expect(services.backgroundTask.task).not.toBeNull();
  });
});

describe('Erase my data', () => {
  async function openEraseDialog() {
    const app = await renderApp({
      link: 'Settings',
      settings: { reminders: { ...reminders, morningAdhkar: '07:00' } },
      arrange: ({ reminderScheduler }) => (reminderScheduler.permission.state = 'granted'),
    });
    await press(/^Erase my data/);
    return app;
  }

  test('confirming ends at first launch with no record and no reminder', async () => {
    const { services } = await openEraseDialog();
    expect(services.reminderScheduler.pending).not.toEqual([]);

    await press('Erase everything');

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
    expect([...services.storage.items.keys()]).toEqual([]);
    expect(services.reminderScheduler.pending).toEqual([]);
  });

  test('cancelling keeps the data', async () => {
    const app = await openEraseDialog();

    await press('Cancel');

    expect(screen.queryByText('Erase your data?')).toBeNull();
    expect(app.readRecord('settings').onboarded).toBe(true);
  });

  test('a storage failure is reported and keeps the data', async () => {
    const app = await openEraseDialog();
    app.services.storage.isWriteFailing = true;

    await press('Erase everything');

    expect(screen.getByText('Your data was not erased')).toBeOnTheScreen();
    expect(app.readRecord('settings').onboarded).toBe(true);
  });
});
