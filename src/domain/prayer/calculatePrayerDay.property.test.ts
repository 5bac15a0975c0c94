import { execFileSync } from 'node:child_process';

import {
  Body,
  Equator,
  Horizon,
  Observer,
  SearchAltitude,
  SearchHourAngle,
} from 'astronomy-engine';
import fc from 'fast-check';

import { resolveTimeZone } from '../location/resolveTimeZone';
import { addDays } from '../time/localDate';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { getLocalDate } from '../time/zone';
import { calculatePrayerDay } from './calculatePrayerDay';
import { calculatePrayerDays } from './calculatePrayerDays';
import { calculateSolarAltitude } from './calculateSolarAltitude';
import { findNextPrayer } from './findNextPrayer';
import { getPrayerWindow } from './getPrayerWindow';
import { getMethod, METHOD_IDS } from './methods';
import { ASR_METHODS, HIGH_LATITUDE_RULES, PRAYERS, TIME_NAMES } from './types';

const PARAMETERS = { seed: 1448, numRuns: 600 };

// Integers are uniform over the range; fc.double concentrates near zero.
const createDegrees = limit =>
  fc.noBias(fc.integer({ min: -limit * 1000, max: limit * 1000 })).map(value => value / 1000);
const createLocations = latitudes =>
  fc
    .record({
      lat: latitudes,
      lon: fc.oneof({ arbitrary: createDegrees(180), weight: 9 }, fc.constantFrom(-180, 180)),
    })
    .map(coordinates => ({ ...coordinates, tz: resolveTimeZone(coordinates, '', 0) }));

// Antarctica and the North Pole use distant zones, in which a date can have no transit or two.
const locations = createLocations(
  fc.oneof({ arbitrary: createDegrees(90), weight: 9 }, fc.constantFrom(-90, 90)),
).map(location =>
  location.lat < -60 || location.lat === 90
    ? {
        ...location,
        tz: `GMT${location.lon < 0 ? '-' : '+'}${Math.round(Math.abs(location.lon) / 15)}`,
      }
    : location,
);
const localDates = fc
  .noBias(fc.integer({ min: 0, max: 20_000 }))
  .map(dayCount => addDays('2020-01-01', dayCount));
const correction = fc.integer({ min: -30, max: 30 });
const settingFields = {
  method: fc.constantFrom(...METHOD_IDS),
  asr: fc.constantFrom(...ASR_METHODS),
  highLat: fc.constantFrom(...HIGH_LATITUDE_RULES),
};
const uncorrectedSettings = fc.record(settingFields);
const anySettings = fc.record({
  ...settingFields,
  corrections: fc.record(Object.fromEntries(PRAYERS.map(prayer => [prayer, correction])), {
    requiredKeys: [],
  }),
});

function assertForDays(locationArbitrary, settingsArbitrary, assertDay) {
  fc.assert(
    fc.property(
      localDates,
      locationArbitrary,
      settingsArbitrary,
      (localDate, location, settings) => {
        assertDay(calculatePrayerDay(localDate, location, settings), location, settings);
      },
    ),
    PARAMETERS,
  );
}

function getTrueAltitude(instant, { lat, lon }) {
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(Body.Sun, new Date(instant), observer, true, true);
  return Horizon(new Date(instant), observer, ra, dec).altitude;
}

function findTrueTransit(day, { lat, lon }) {
  return SearchHourAngle(
    Body.Sun,
    new Observer(lat, lon, 0),
    0,
    new Date(day.times.dhuhr - HOUR_MS),
  ).time.date.getTime();
}

function listTrueTimes(day, location, settings) {
  const { fajrAngle, ishaAngle, maghribAngle = 50 / 60 } = getMethod(settings.method);
  const transit = findTrueTransit(day, location);
  const findCrossing = (direction, altitude) =>
    SearchAltitude(
      Body.Sun,
      new Observer(location.lat, location.lon, 0),
      direction,
      new Date(transit),
      -direction / 2,
      altitude,
    )?.date.getTime();
  const noonShadow = 1 / Math.tan((getTrueAltitude(transit, location) * Math.PI) / 180);
  const asrAltitude =
    (Math.atan(1 / (noonShadow + (settings.asr === 'hanafi' ? 2 : 1))) * 180) / Math.PI;
  // The committee's Fajr and Isha follow seasonal formulae.
  const hasAngles = settings.method !== 'MoonsightingCommittee';
  return Object.entries({
    fajr: hasAngles && findCrossing(1, -fajrAngle),
    sunrise: findCrossing(1, -50 / 60),
    dhuhr: transit,
    asr: findCrossing(-1, asrAltitude),
    maghrib: findCrossing(-1, -maghribAngle),
    isha: hasAngles && ishaAngle && findCrossing(-1, -ishaAngle),
  }).filter(([name, instant]) => instant && !day.estimatedTimes.includes(name));
}

test('every day has six whole-minute times in order, and Isha is not after the next Fajr', () => {
  assertForDays(locations, anySettings, ({ times, nextFajr }) => {
    const instants = TIME_NAMES.map(name => times[name]);
    expect(instants.every(instant => Number.isInteger(instant / MINUTE_MS))).toBe(true);
    expect(instants).toEqual([...new Set(instants)].sort((a, b) => a - b));
    expect(times.isha).toBeLessThanOrEqual(nextFajr);
  });
});

test('Dhuhr falls on the requested local date', () => {
  assertForDays(locations, anySettings, (day, { tz }) => {
    expect(getLocalDate(day.times.dhuhr, tz)).toBe(day.localDate);
  });
});

test('consecutive days agree with single days and with each other', () => {
  assertForDays(locations, anySettings, (day, location, settings) => {
    const [first, second] = calculatePrayerDays(
      [day.localDate, addDays(day.localDate, 1)],
      location,
      settings,
    );
    expect(first).toEqual(day);
    expect(second.times.fajr).toBe(day.nextFajr);
  });
});

test('Maghrib is never before sunset without a correction', () => {
  assertForDays(locations, uncorrectedSettings, ({ times, sunset }) => {
    expect(times.maghrib).toBeGreaterThanOrEqual(sunset);
  });
});

test("Asr's window is not empty and ends by sunset", () => {
  assertForDays(locations, anySettings, day => {
    const { start, end } = getPrayerWindow(day, 'asr');
    expect(start).toBeLessThan(end);
    expect(end).toBeLessThanOrEqual(day.sunset);
  });
});

test('Isha is next at the instant before it', () => {
  assertForDays(locations, anySettings, ({ times }, location, settings) => {
    const now = times.isha - 1;
    expect(findNextPrayer(now, location, settings)).toMatchObject({
      prayer: 'isha',
      time: times.isha,
    });
  });
});

test.each([
  [45, 1.25],
  [90, 3],
])(
  'up to %i°, times that are not estimated are within %d minutes of astronomy-engine',
  (maxLatitude, toleranceMinutes) => {
    assertForDays(
      locations.filter(({ lat }) => Math.abs(lat) <= maxLatitude),
      uncorrectedSettings,
      (day, location, settings) => {
        for (const [name, instant] of listTrueTimes(day, location, settings)) {
          const offsetMinutes = getMethod(settings.method).offsetMinutes?.[name] ?? 0;
          expect(Math.abs((day.times[name] - instant) / MINUTE_MS - offsetMinutes)).toBeLessThan(
            toleranceMinutes,
          );
        }
      },
    );
  },
);

test('the solar altitude is within 0.02° of astronomy-engine', () => {
  assertForDays(locations, anySettings, ({ times }, location) => {
    expect(
      Math.abs(calculateSolarAltitude(times.asr, location) - getTrueAltitude(times.asr, location)),
    ).toBeLessThan(0.02);
  });
});

describe("the process's zone", () => {
  // Jest cannot change the zone of its own process.
  const CHILD_SOURCE = `
    const { calculatePrayerDay } = require(${JSON.stringify(require.resolve('./calculatePrayerDay'))});
    const inputs = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
    const days = inputs.map(input => calculatePrayerDay(...input));
    console.log(JSON.stringify({ offset: new Date(2027, 0, 15).getTimezoneOffset(), days }));
  `;
  const makkah = { lat: 21.4225, lon: 39.8262, tz: 'Asia/Riyadh' };
  const settings = { method: 'Karachi', asr: 'hanafi', highLat: 'middleOfTheNight' };
  const inputs = [
    ...fc.sample(fc.tuple(localDates, locations, anySettings), { ...PARAMETERS, numRuns: 300 }),
    // Apia has no 2011-12-30, Kiritimati no 1994-12-31, and Cairo no 00:00 on 2023-04-28.
    ...['2011-12-29', '2011-12-30', '1994-12-31', '2023-04-28'].map(localDate => [
      localDate,
      makkah,
      settings,
    ]),
  ];

  test.each([
    ['Pacific/Apia', -780],
    ['Pacific/Kiritimati', -840],
    ['Pacific/Pago_Pago', 660],
    ['America/New_York', 300],
    ['Africa/Cairo', -120],
  ])('TZ=%s gives the same days', (TZ, offset) => {
    const output = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--eval', CHILD_SOURCE],
      {
        env: { ...process.env, TZ },
        input: JSON.stringify(inputs),
        encoding: 'utf8',
      },
    );
    expect(JSON.parse(output)).toEqual({
      offset,
      days: inputs.map(input => calculatePrayerDay(...input)),
    });
  });
});
