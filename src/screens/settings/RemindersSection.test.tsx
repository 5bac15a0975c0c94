import { fireEvent, screen } from '@testing-library/react-native';
import type { Scenario } from '../../../test/createScenario';
import { press, renderApp, settle, typeText } from '../../../test/renderApp';
import { settingsRecord } from '../../store/records/settingsRecord';

const defaults = settingsRecord.defaultValue.reminders;
const asrReminders = { ...defaults, prayers: { ...defaults.prayers, asr: true }, offsetMin: 10 };

/** Settings with an Asr reminder and, unless `arrange` changes it, the permission granted. */
async function renderWithReminder({ arrange, ...scenario }: Scenario = {}) {
  const app = await renderApp({
    link: 'Settings',
    settings: { reminders: asrReminders },
    ...scenario,
    arrange(services) {
      services.reminderScheduler.permission.state = 'granted';
      arrange?.(services);
    },
  });
  return { ...app, scheduler: app.services.reminderScheduler };
}

describe('prayer reminders', () => {
  test('enabling a prayer prompts once and schedules six dates', async () => {
    const { services } = await renderApp({ link: 'PrayerRemindersSetting' });

    await press('Isha', 'switch');

    expect(services.reminderScheduler.permission.promptCount).toBe(1);
    expect(services.reminderScheduler.pending).toHaveLength(6);
  });

  test('changing the offset or disabling a prayer does not prompt', async () => {
    const { services } = await renderApp({
      link: 'PrayerRemindersSetting',
      settings: { reminders: asrReminders },
    });

    await press('Increase minutes before the prayer');
    await press('Asr', 'switch');

    expect(services.reminderScheduler.permission.promptCount).toBe(0);
  });

  test('the row summarises the prayers and the offset', async () => {
    await renderWithReminder();

    await press('Prayer reminders, Asr · 10 minutes before');
    await press('All five', 'switch');
    await press('At the prayer time', 'radio');
    await press('Back');

    expect(screen.getByText('All five · At the prayer time')).toBeOnTheScreen();
  });

  test.each([
    ['At the prayer time', 'Decrease'],
    ['30 minutes before', 'Increase'],
  ])('the offset stops at "%s"', async (preset, direction) => {
    await renderWithReminder({ link: 'PrayerRemindersSetting' });

    await press(preset, 'radio');

    const name = `${direction} minutes before the prayer`;
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('adhkar reminders', () => {
  async function openEveningPicker() {
    const app = await renderApp({ link: 'Settings' });
    await press('Evening adhkar, Off', 'switch');
    await press('Evening adhkar time, 17:00');
    return app;
  }

  test('a picked time is scheduled, and the inline picker stays open', async () => {
    const { services } = await openEveningPicker();

    await typeText('Evening adhkar time', '16:30');

    expect(services.reminderScheduler.pending[0].fireAt).toBe(Date.parse('2027-01-11T16:30:00Z'));
    expect(screen.getByRole('button', { name: 'Evening adhkar time, 16:30' })).toBeExpanded();
  });

  test('a second press on the time closes the inline picker', async () => {
    await openEveningPicker();

    await press('Evening adhkar time, 17:00');

    expect(screen.queryByLabelText('Evening adhkar time')).toBeNull();
  });

  test('a dialog picker saves its time and unmounts on dismissal', async () => {
    await openEveningPicker();
    const picker = screen.getByLabelText('Evening adhkar time');

    await settle(() => {
      fireEvent.changeText(picker, '18:15');
      fireEvent(picker, 'dismiss');
    });

    expect(screen.getByRole('button', { name: 'Evening adhkar time, 18:15' })).toBeCollapsed();
    expect(screen.queryByLabelText('Evening adhkar time')).toBeNull();
  });

  test('switching off and on again restores the time', async () => {
    const app = await renderWithReminder({
      settings: { reminders: { ...defaults, morningAdhkar: '05:45' } },
    });

    await press(/^Morning adhkar/, 'switch');
    expect(app.scheduler.pending).toEqual([]);
    await press(/^Morning adhkar/, 'switch');

    expect(app.readRecord('settings').reminders.morningAdhkar).toBe('05:45');
  });
});

describe('status', () => {
  test('it shows the next reminder and the last date covered', async () => {
    await renderWithReminder();

    expect(screen.getByText('Today at 13:46, for Asr')).toBeOnTheScreen();
    expect(screen.getByText('Sat 16 January')).toBeOnTheScreen();
  });

  test('the next reminder advances with the clock', async () => {
    const app = await renderWithReminder();

    await app.setNow('2027-01-11T15:00:00Z');

    expect(screen.getByText(/^Tomorrow at 13:4\d, for Asr$/)).toBeOnTheScreen();
  });

  test('the next reminder is given in the device zone', async () => {
    await renderWithReminder({ timeZone: 'Asia/Dubai' });

    expect(screen.getByText('Today at 17:46, for Asr')).toBeOnTheScreen();
  });

  test('no note or schedule is shown while every reminder is off', async () => {
    await renderApp({ link: 'Settings', currentLocation: null });

    expect(screen.queryByText(/^(Reminders need|Notifications are|Next reminder)/)).toBeNull();
  });

  test('setting a location from the note starts the reminders', async () => {
    await renderWithReminder({ currentLocation: null });
    expect(screen.getByText('Reminders need a location')).toBeOnTheScreen();

    await press('Set location');
    await press(/^Use my location/);

    expect(screen.queryByText('Reminders need a location')).toBeNull();
    expect(screen.getByText('Next reminder')).toBeOnTheScreen();
  });

  test('a requestable permission can be requested from the note', async () => {
    await renderApp({ link: 'Settings', settings: { reminders: asrReminders } });
    expect(screen.queryByText('Next reminder')).toBeNull();

    await press('Allow notifications');

    expect(screen.queryByText('Notifications are not allowed yet')).toBeNull();
    expect(screen.getByText('Next reminder')).toBeOnTheScreen();
  });

  test('a blocked permission opens the system setting, and the note clears on return', async () => {
    const { scheduler, reopenAfter } = await renderWithReminder({
      arrange: ({ reminderScheduler }) => (reminderScheduler.permission.state = 'blocked'),
    });

    await press('Open phone settings');
    await reopenAfter(() => (scheduler.permission.state = 'granted'));

    expect(scheduler.openedSettings).toEqual(['notifications']);
    expect(screen.queryByText('Notifications are turned off for Aseel')).toBeNull();
  });

  test('without exact alarms it explains the delay and opens the system setting', async () => {
    const { scheduler } = await renderWithReminder({
      arrange: ({ reminderScheduler }) => (reminderScheduler.isExact = false),
    });

    await press('Allow exact alarms');

    expect(screen.getByText('Reminders may arrive late')).toBeOnTheScreen();
    expect(scheduler.openedSettings).toEqual(['exactAlarms']);
  });

  test('a scheduler failure is shown until a retry succeeds', async () => {
    const { scheduler } = await renderWithReminder({
      arrange: ({ reminderScheduler }) => (reminderScheduler.isFailing = true),
    });
    expect(screen.getByText('Reminders could not be scheduled')).toBeOnTheScreen();
    scheduler.isFailing = false;

    await press('Try again');

    expect(screen.queryByText('Reminders could not be scheduled')).toBeNull();
    expect(scheduler.pending).toHaveLength(6);
  });
});

describe('test reminder', () => {
  test.each([
    ['granted', false, 'Test reminder sent', ['Test reminder']],
    ['blocked', false, 'Notifications are not allowed', []],
    ['granted', true, 'The test could not be sent', []],
  ])('answer=%s and isFailing=%s report "%s"', async (answer, isFailing, title, expectedTitles) => {
    const { reminderScheduler } = (await renderApp({ link: 'Settings' })).services;
    reminderScheduler.permission.answer = answer;
    reminderScheduler.isFailing = isFailing;

    await press(/^Send a test reminder/);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(reminderScheduler.displayed.map(content => content.title)).toEqual(expectedTitles);
  });

  test('the result dialog opens the system setting', async () => {
    const { scheduler } = await renderWithReminder();

    await press(/^Send a test reminder/);
    await press('Open phone settings');

    expect(scheduler.openedSettings).toEqual(['notifications']);
  });
});
