import { readStoredRecord } from '../../test/createScenario';
import { sampleLocations } from '../../test/fakes/sampleLocations';
import { allPrayerReminders, allReminders } from '../../test/reminderSettings';
import { flushTasks, startRuntime } from '../../test/startRuntime';
import { rescheduleReminders } from './rescheduleReminders';
import { updateSettings } from './updateSettings';

const settings = { reminders: allPrayerReminders };
const findPending = (scheduler, id) => scheduler.pending.find(reminder => reminder.id === id);

describe('the text of a reminder', () => {
  test('with an offset says how soon the prayer is and gives its clock time', async () => {
    const { scheduler } = await startRuntime({
      settings: { reminders: { ...allPrayerReminders, offsetMin: 10 } },
    });

    expect(findPending(scheduler, '2027-01-11-asr')).toMatchObject({
      title: 'Asr in 10 minutes',
      body: '13:56 in Manchester',
      fireAt: Date.parse('2027-01-11T13:46:00Z'),
    });
  });

  test('without an offset says that the time has begun', async () => {
    const { scheduler } = await startRuntime({ settings });

    expect(findPending(scheduler, '2027-01-11-asr').title).toBe('Time for Asr');
  });

  test('is in the language of the app', async () => {
    const { scheduler } = await startRuntime({
      settings: { language: 'ar', reminders: { ...allPrayerReminders, offsetMin: 2 } },
    });

    expect(findPending(scheduler, '2027-01-11-asr').title).toBe('العصر بعد دقيقتين');
  });
});

describe('the schedule', () => {
  test('applies a correction', async () => {
    const { scheduler } = await startRuntime({
      settings: { ...settings, corrections: { asr: 7 } },
    });

    expect(findPending(scheduler, '2027-01-11-asr').fireAt).toBe(
      Date.parse('2027-01-11T14:03:00Z'),
    );
  });

  test('keeps yesterday’s Isha when it falls after midnight', async () => {
    const { scheduler } = await startRuntime({ settings, now: '2027-05-19T00:45:00+01:00' });

    expect(scheduler.pending[0]).toMatchObject({
      id: '2027-05-18-isha',
      body: '01:05 in Manchester',
    });
  });

  test('has both Isha and Fajr when they coincide', async () => {
    const { scheduler } = await startRuntime({ settings, now: '2027-06-21T23:00:00+01:00' });

    const [isha, fajr] = scheduler.pending;
    expect([isha.id, fajr.id, fajr.fireAt]).toEqual([
      '2027-06-21-isha',
      '2027-06-22-fajr',
      isha.fireAt,
    ]);
  });

  test('sets adhkar reminders by the phone’s clock when the city is in another zone', async () => {
    const { scheduler } = await startRuntime({
      currentLocation: sampleLocations.makkah,
      timeZone: 'Europe/London',
      settings: { reminders: allReminders },
    });

    expect(findPending(scheduler, '2027-01-12-morning').fireAt).toBe(
      Date.parse('2027-01-12T07:00:00Z'),
    );
  });

  test('uses home when there is no current location', async () => {
    const { scheduler } = await startRuntime({
      settings,
      currentLocation: null,
      homeLocation: sampleLocations.london,
    });

    expect(scheduler.pending[0].body).toContain('London');
  });

  test('is empty without a location', async () => {
    const { scheduler } = await startRuntime({ settings, currentLocation: null });

    expect(scheduler.pending).toEqual([]);
  });
});

describe('a rebuild', () => {
  test('follows a change of settings', async () => {
    const { runtime, scheduler } = await startRuntime({ settings });

    updateSettings(runtime, { asr: 'hanafi' });
    await flushTasks();

    expect(findPending(scheduler, '2027-01-11-asr').fireAt).toBeGreaterThan(
      Date.parse('2027-01-11T14:20:00Z'),
    );
  });

  test('follows a change made just before the app leaves the foreground', async () => {
    const { runtime, scheduler, services } = await startRuntime();

    updateSettings(runtime, settings);
    services.lifecycle.setInForeground(false);
    await runtime.reminderQueue;

    expect(scheduler.pending).toHaveLength(28);
  });

  test('adds the sixth date when midnight passes in the foreground', async () => {
    const { scheduler, setNow } = await startRuntime({ settings });

    await setNow('2027-01-12T00:00:01Z');

    expect(scheduler.pending.at(-1).id).toBe('2027-01-17-isha');
  });

  test('moves every reminder to Makassar when the app reopens there', async () => {
    const { services, scheduler, reopenAfter } = await startRuntime({
      settings,
      currentLocation: { ...sampleLocations.jakarta, source: 'gps' },
    });

    await reopenAfter(() => {
      services.locationSource.permission.state = 'granted';
      services.locationSource.position = sampleLocations.makassar;
      services.device.timeZone = 'Asia/Makassar';
    });

    expect([...new Set(scheduler.pending.map(({ body }) => body.slice(9)))]).toEqual(['Makassar']);
  });

  test('that overlaps others leaves exactly one schedule', async () => {
    const { runtime, scheduler, services } = await startRuntime({ settings });

    await Promise.all([1, 2, 3].map(() => rescheduleReminders(runtime)));

    expect(scheduler.pending.map(({ id }) => id)).toEqual(
      readStoredRecord(services, 'scheduledReminders').map(({ id }) => id),
    );
  });

  test('is skipped while the settings cannot be read', async () => {
    const existing = { id: 'existing' };
    const { scheduler } = await startRuntime({
      arrange({ storage, reminderScheduler }) {
        storage.unreadableKeys = ['settings'];
        reminderScheduler.pending = [existing];
      },
    });

    expect(scheduler.pending).toEqual([existing]);
  });

  test('that fails is reported', async () => {
    const { runtime } = await startRuntime({
      settings,
      arrange: fakes => (fakes.reminderScheduler.isFailing = true),
    });

    expect(runtime.session.reminders.getState().hasFailed).toBe(true);
  });

  test('that failed is retried on the next foreground', async () => {
    const { scheduler, reopenAfter } = await startRuntime({
      settings,
      arrange: fakes => (fakes.reminderScheduler.isFailing = true),
    });

    await reopenAfter(() => (scheduler.isFailing = false));

    expect(scheduler.pending).toHaveLength(28);
  });

  test('never prompts for permission', async () => {
    const { scheduler } = await startRuntime({
      settings,
      arrange: fakes => (fakes.reminderScheduler.permission.state = 'requestable'),
    });

    expect(scheduler.permission.promptCount).toBe(0);
  });
});
