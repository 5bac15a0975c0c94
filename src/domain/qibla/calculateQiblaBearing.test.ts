import { Coordinates, Qibla } from 'adhan';
import fc from 'fast-check';
import { calculateQiblaBearing } from './calculateQiblaBearing';
import { calculateTurn } from './degrees';

// Expected values are from GeographicLib on a sphere.
test.each([
  ['London', 51.5074, -0.1278, 118.987],
  ['New York', 40.7128, -74.006, 58.482],
  ['Anchorage', 61.2181, -149.9003, 350.883],
  ['Cape Town', -33.9249, 18.4241, 23.353],
  ['Jakarta', -6.2088, 106.8456, 295.152],
  ['Apia', -13.8333, -171.7667, 288.698],
])('the bearing from %s follows the great circle', (_city, lat, lon, expectedBearing) => {
  expect(calculateQiblaBearing({ lat, lon })).toBeCloseTo(expectedBearing, 2);
});

test('the bearing from due south is 0°, not 360°', () => {
  expect(calculateQiblaBearing({ lat: 0, lon: 39.8262 })).toBe(0);
});

test('the bearing agrees with adhan away from the Kaaba and its antipode', () => {
  const latitudes = fc
    .integer({ min: -90, max: 90 })
    .filter(lat => Math.abs(Math.abs(lat) - 21) > 1);
  fc.assert(
    fc.property(latitudes, fc.integer({ min: -180, max: 180 }), (lat, lon) => {
      const expectedBearing = Qibla(new Coordinates(lat, lon));
      return Math.abs(calculateTurn(calculateQiblaBearing({ lat, lon }), expectedBearing)) < 0.01;
    }),
    { seed: 1, numRuns: 500 },
  );
});
