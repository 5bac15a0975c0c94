import { screen } from '@testing-library/react-native';
import { sampleLocations } from '../../../test/fakes/sampleLocations';
import { press, renderApp, settle } from '../../../test/renderApp';

const getNextPrayerCard = () => screen.getByTestId('next-prayer');

describe('times', () => {
  test('shows the Gregorian and Hijri dates', async () => {
    await renderApp();

    expect(screen.getByText('Mon 11 January · 3 Sha‘ban 1448')).toBeOnTheScreen();
  });

  test('a Hijri offset of −1 on 1 Ramadan shows the last day of Sha‘ban', async () => {
    await renderApp({ now: '2027-02-08T12:00:00Z', settings: { hijriOffset: -1 } });

    expect(screen.getByText(/ · 30 Sha‘ban 1448$/)).toBeOnTheScreen();
  });

  test('Asr becomes next when the clock reaches Dhuhr', async () => {
    const app = await renderApp({ now: '2027-01-11T12:17:30Z' });
    expect(getNextPrayerCard()).toHaveTextContent('Next prayerin 1 minDhuhr12:18');

    await app.setNow('2027-01-11T12:18:00Z');

    expect(getNextPrayerCard()).toHaveTextContent('Next prayerin 1 h 38 minAsr13:56');
  });

  test('yesterday’s Isha is next until it falls after midnight', async () => {
    await renderApp({ now: '2027-05-19T00:50:00+01:00' });

    expect(getNextPrayerCard()).toHaveTextContent('Next prayerin 15 minIsha01:05');
  });

  test('tomorrow’s Fajr is next after Isha', async () => {
    await renderApp({ now: '2027-01-11T22:00:00Z' });

    expect(getNextPrayerCard()).toHaveTextContent(/tomorrow.*Fajr/);
  });

  test('the Arabic countdown uses the dual and the plural', async () => {
    await renderApp({ now: '2027-01-11T14:08:00Z', settings: { language: 'ar' } });

    expect(screen.getByText('بعد ساعتين و5 دقائق')).toBeOnTheScreen();
  });

  test('follows the phone’s 12 hour clock', async () => {
    await renderApp({ arrange: ({ device }) => (device.is24Hour = false) });

    expect(getNextPrayerCard()).toHaveTextContent(/1:56 pm/);
  });

  test('applies a correction', async () => {
    await renderApp({ settings: { corrections: { maghrib: 4 } } });

    expect(screen.getByRole('checkbox', { name: /^Maghrib, 16:17/ })).toBeOnTheScreen();
  });

  test('labels Friday’s Dhuhr as Jumu‘ah too', async () => {
    await renderApp({ now: '2027-01-15T15:00:00Z' });

    expect(screen.getByText('Dhuhr · Jumu‘ah')).toBeOnTheScreen();
  });

  test('says when Isha equals the next Fajr', async () => {
    await renderApp({ now: '2027-06-21T12:00:00Z' });

    expect(screen.getByText('Tonight Isha and Fajr fall at the same time')).toBeOnTheScreen();
  });

  test('explains estimated times on a polar day', async () => {
    await renderApp({ now: '2027-06-21T12:00:00Z', currentLocation: sampleLocations.tromso });

    expect(screen.getByText(/nearest latitude/)).toBeOnTheScreen();
  });

  test('shows the middle and the last third of the night', async () => {
    await renderApp();

    expect(screen.getAllByText(/^(23:13|01:32)$/)).toHaveLength(2);
  });

  test('the clock stops in the background', async () => {
    const { services } = await renderApp();

    await settle(() => services.lifecycle.setInForeground(false));

    expect(services.clock.getListenerCount()).toBe(0);
  });
});

describe('prayed marks', () => {
  test('a row speaks its name, time, state and rak‘ahs', async () => {
    await renderApp();

    await press(/^Maghrib/, 'checkbox');

    expect(
      screen.getByRole('checkbox', {
        name: 'Maghrib, 16:13, prayed, 3 rak‘ahs Fard, 2 rak‘ahs Sunnah mu’akkadah',
      }),
    ).toBeChecked();
  });

  test('a second tap removes the mark', async () => {
    const app = await renderApp({ prayedMark: { localDate: '2027-01-11', prayers: ['fajr'] } });

    await press(/^Fajr/, 'checkbox');

    expect(app.readRecord('prayedMark').prayers).toEqual([]);
  });

  test('a mark from an earlier day is deleted at launch', async () => {
    const app = await renderApp({ prayedMark: { localDate: '2027-01-10', prayers: ['fajr'] } });

    expect(app.readRecord('prayedMark')).toBeNull();
  });
});

describe('weather moments', () => {
  function renderWeather(condition, weatherMoments = true) {
    return renderApp({
      settings: { weatherMoments },
      arrange: ({ weatherSource }) => (weatherSource.condition = condition),
    });
  }

  test.each([
    ['rain', 'It is raining'],
    ['thunder', 'There is thunder'],
    ['wind', 'The wind is strong'],
  ])('%s shows its card', async (condition, title) => {
    await renderWeather(condition);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a clear sky soon after rain shows the after-rain card', async () => {
    const app = await renderWeather('rain');

    await app.reopenAfter(() => (app.services.weatherSource.condition = 'clear'));

    expect(screen.getByText('The rain has passed')).toBeOnTheScreen();
  });

  test('no call is made while they are off', async () => {
    const { services } = await renderWeather('rain', false);

    expect(services.weatherSource.requests).toEqual([]);
  });
});

describe('the prayer sheet', () => {
  test('calls Hanafi witr wajib and outlines it beside the fard', async () => {
    await renderApp({ link: 'PrayerDetail?prayer=isha' });

    expect(screen.getByText(/^Wajib/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('obligatory-unit')).toHaveLength(2);
  });

  test('gives the rak‘ahs of Jumu‘ah on Friday', async () => {
    await renderApp({ now: '2027-01-15T10:00:00Z', link: 'PrayerDetail?prayer=dhuhr' });

    expect(screen.getByText('Fard · 2 rak‘ahs')).toBeOnTheScreen();
  });

  test('words the Asr window by the Asr setting, not the school', async () => {
    await renderApp({
      settings: { school: 'shafii', asr: 'hanafi' },
      link: 'PrayerDetail?prayer=asr',
    });

    expect(screen.getByText(/^From when a shadow has grown by twice/)).toBeOnTheScreen();
  });

  test('closes with its button', async () => {
    await renderApp({ link: 'PrayerDetail?prayer=asr' });

    await press('Close');

    expect(screen.queryByText('Hanafi school')).toBeNull();
  });
});
