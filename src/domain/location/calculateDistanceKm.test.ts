import { calculateDistanceKm } from './calculateDistanceKm';

test.each([
  ['one point', { lat: 21, lon: 39 }, { lat: 21, lon: 39 }, 0],
  ['a degree across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.2],
  ['antipodes', { lat: 30, lon: 10 }, { lat: -30, lon: -170 }, 20_015.1],
])('measures %s', (_, from, to, expected) => {
  expect(calculateDistanceKm(from, to)).toBeCloseTo(expected, 1);
});
