import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { sampleLocations } from '../../../test/fakes/sampleLocations';
import { press, renderApp, settle } from '../../../test/renderApp';

const { london, dubai, oulu, apia } = sampleLocations;

const openTimetable = scenario => renderApp({ link: 'Timetable', ...scenario });
const queryRows = () => screen.queryAllByLabelText(/Fajr .*Isha /);
const getTodayRow = () => screen.getByLabelText(/^Today, .*Fajr/);

function layOutTodayRow() {
  fireEvent(getTodayRow(), 'layout', { nativeEvent: { layout: { y: 700, height: 60 } } });
}

test('Today’s date opens the month with its city and method', async () => {
  await renderApp();

  await press(/open the month’s timetable/);

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(screen.getByText('Manchester · Muslim World League')).toBeOnTheScreen();
  expect(queryRows()).toHaveLength(31);
});

test('a row is spoken with both dates and six named times', async () => {
  await openTimetable();

  expect(getTodayRow()).toHaveAccessibleName(
    /^Today, Mon 11 January, 3 Sha‘ban 1448, Fajr 06:12, Sunrise 08:21, Dhuhr 12:18, Asr 13:5\d, Maghrib 16:1\d, Isha 18:15$/,
  );
});

test('today is the date at the location, not in UTC', async () => {
  await openTimetable({ currentLocation: apia, now: '2027-01-31T13:24:00Z' });

  expect(getTodayRow()).toHaveAccessibleName(/Mon 1 February/);
});

test('today is scrolled into view', async () => {
  await openTimetable();

  layOutTodayRow();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 598, animated: false });
});

test('only Fridays name Jumu‘ah', async () => {
  await openTimetable();

  const labels = screen.getAllByLabelText(/Jumu‘ah/).map(row => row.props['aria-label']);

  expect(labels.map(label => label.split(' January')[0])).toEqual(
    [1, 8, 15, 22, 29].map(day => `Fri ${day}`),
  );
});

test.each([
  ['Previous month', 'December 2026', 31],
  ['Next month', 'February 2027', 28],
])('"%s" shows %s', async (name, expectedTitle, expectedRowCount) => {
  await openTimetable();

  await press(name);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(queryRows()).toHaveLength(expectedRowCount);
});

test('"This month" returns to today', async () => {
  await openTimetable();
  await press('Next month');

  await press('This month');

  expect(getTodayRow()).toBeOnTheScreen();
});

test('corrections are applied and named', async () => {
  await openTimetable({ settings: { corrections: { fajr: 5 } } });

  expect(within(getTodayRow()).getByText('06:17')).toBeOnTheScreen();
  expect(screen.getByText(/Your corrections are included/)).toBeOnTheScreen();
});

test('the Hijri offset is applied', async () => {
  await openTimetable({ settings: { hijriOffset: -1 } });

  expect(within(getTodayRow()).getByText('2 Sha‘ban 1448')).toBeOnTheScreen();
});

test('a 12-hour clock shows the digits and speaks the period', async () => {
  await openTimetable({ arrange: ({ device }) => (device.is24Hour = false) });

  expect(within(getTodayRow()).getByText('6:15')).toBeOnTheScreen();
  expect(getTodayRow()).toHaveAccessibleName(/Isha 6:15 pm/);
});

test('estimated times are marked, spoken and explained by a legend', async () => {
  await openTimetable({ currentLocation: oulu, now: '2027-06-21T09:00:00Z' });

  expect(within(getTodayRow()).getAllByText(/^\d\d:\d\d\*$/)).toHaveLength(2);
  expect(getTodayRow()).toHaveAccessibleName(/Fajr \d\d:\d\d \(estimated\), Sunrise \d\d:\d\d,/);
  expect(screen.getByText('* Estimated time')).toBeOnTheScreen();
});

test('a month without estimates has no legend', async () => {
  await openTimetable();

  expect(screen.queryByText(/estimated/i)).toBeNull();
});

test('with no location the table appears once location is allowed', async () => {
  await openTimetable({ currentLocation: null });
  expect(queryRows()).toHaveLength(0);

  await press('Allow location');

  expect(queryRows()).toHaveLength(31);
});

test('a city in another zone says whose time is shown', async () => {
  await openTimetable({ currentLocation: { ...london, deviceTz: dubai.tz }, timeZone: dubai.tz });

  expect(screen.getByText('Times are in London time, not your phone’s.')).toBeOnTheScreen();
});

describe('after travel with a GPS location', () => {
  function openAfterTravel(position, delayMs) {
    return openTimetable({
      currentLocation: { ...london, source: 'gps' },
      timeZone: dubai.tz,
      arrange({ locationSource }) {
        locationSource.permission.state = 'granted';
        Object.assign(locationSource, { position, delayMs });
      },
    });
  }

  test('there are no times until the new fix arrives', async () => {
    await openAfterTravel(dubai, 3000);
    expect(queryRows()).toHaveLength(0);

    await settle(undefined, 3000);

    expect(screen.getByText(/^Dubai · /)).toBeOnTheScreen();
  });

  test('a failed fix keeps its notice in view above the old times', async () => {
    await openAfterTravel(null, 0);

    layOutTodayRow();

    expect(screen.getByText('These are the times for London, in London time.')).toBeOnTheScreen();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
  });
});
