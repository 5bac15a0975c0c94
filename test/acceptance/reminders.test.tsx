import { allReminders } from '../reminderSettings';
import { renderApp } from '../renderApp';

test('check 7: launch schedules six local dates of reminders, none earlier than now', async () => {
  const { services, readRecord } = await renderApp({
    settings: { reminders: allReminders },
    arrange: ({ reminderScheduler }) => (reminderScheduler.permission.state = 'granted'),
  });

  const { pending } = services.reminderScheduler;
  const storedDates = new Set(readRecord('scheduledReminders').map(({ localDate }) => localDate));
  expect([...storedDates]).toEqual([11, 12, 13, 14, 15, 16].map(day => `2027-01-${day}`));
  expect(pending).toHaveLength(4 + 5 * 7);
  expect(Math.min(...pending.map(({ fireAt }) => fireAt))).toBeGreaterThan(services.clock.now());
});
