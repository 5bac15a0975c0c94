import { screen, within } from '@testing-library/react-native';
import { sampleLocations } from '../fakes/sampleLocations';
import { press, renderApp } from '../renderApp';

const getPrayerRow = name => screen.getByRole('checkbox', { name: new RegExp(`^${name}`) });

function readMinuteOfDay(prayerName) {
  const [hours, minutes] = within(getPrayerRow(prayerName))
    .getByText(/^\d\d:\d\d$/)
    .props.children[0].split(':');
  return hours * 60 + Number(minutes);
}

test('check 2: with no school chosen, Maghrib shows 3 fard and 2 sunnah diamonds', async () => {
  await renderApp({ settings: { school: null } });

  const diamonds = within(getPrayerRow('Maghrib')).getAllByTestId(/^diamond-/);

  expect(diamonds.map(diamond => diamond.props.testID)).toEqual([
    ...Array(3).fill('diamond-fard'),
    ...Array(2).fill('diamond-sunnahMuakkadah'),
  ]);
});

test('check 3: the Shafi‘i Fajr detail lists units, window and sources', async () => {
  await renderApp({ settings: { school: 'shafii' } });

  await press('Fajr details');

  expect(screen.getByText('Shafi‘i school')).toBeOnTheScreen();
  expect(screen.getAllByText(/· 2 rak‘ahs/)).toHaveLength(2);
  expect(screen.getByText('06:12')).toBeOnTheScreen();
  expect(screen.getByText('08:21')).toBeOnTheScreen();
  expect(screen.getByText(/Minhaj/)).toBeOnTheScreen();
});

test('check 4: a prayed mark is gone the next day and leaves no history', async () => {
  const app = await renderApp();
  await press(/^Dhuhr/, 'checkbox');
  expect(getPrayerRow('Dhuhr')).toBeChecked();

  await app.setNow('2027-01-12T13:24:00Z');

  expect(getPrayerRow('Dhuhr')).not.toBeChecked();
  expect([...app.services.storage.items.values()].join()).not.toContain('2027-01-11');
});

test('check 8: at 65°N in June every time is shown and the high-latitude rule applies', async () => {
  await renderApp({ now: '2027-06-21T09:00:00Z', currentLocation: sampleLocations.oulu });

  expect(screen.getAllByRole('checkbox', { name: /^\w+, \d\d:\d\d,/ })).toHaveLength(5);
  expect(screen.getAllByRole('checkbox', { name: /^(Fajr|Isha).*Estimated/ })).toHaveLength(2);
});

test('check 9: Umm al-Qura in Ramadan sets Isha 120 minutes after Maghrib', async () => {
  await renderApp({
    now: '2027-02-20T09:00:00Z',
    currentLocation: sampleLocations.makkah,
    settings: { method: 'UmmAlQura' },
  });

  expect(readMinuteOfDay('Isha') - readMinuteOfDay('Maghrib')).toBe(120);
});

test('check 9: a Hijri offset of −1 on 1 Ramadan leaves Isha 120 minutes after Maghrib', async () => {
  await renderApp({
    now: '2027-02-08T09:00:00Z',
    currentLocation: sampleLocations.makkah,
    settings: { method: 'UmmAlQura', hijriOffset: -1 },
  });

  expect(readMinuteOfDay('Isha') - readMinuteOfDay('Maghrib')).toBe(120);
});

// The calculated Isha on this date is 00:35.
test('check 10: at 23:00 with Isha at 00:40, the next prayer is Isha', async () => {
  await renderApp({ now: '2027-05-16T23:00:00+01:00', settings: { corrections: { isha: 5 } } });

  expect(screen.getByTestId('next-prayer')).toHaveTextContent(/in 1 h 40 minIsha00:40/);
});
