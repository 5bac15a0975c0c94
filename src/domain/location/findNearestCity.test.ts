import { findNearestCity } from './findNearestCity';

test.each([
  ['the Kaaba', 21.4225, 39.8262, 'Mecca'],
  ['the suburb of Camden', 51.54, -0.14, 'London'],
  ['the suburb of Üsküdar', 41.02, 29.02, 'Istanbul'],
  ['a town beyond a large city', 51.88, -0.42, 'Luton'],
  ['a large city beside another', 25.35, 55.4, 'Sharjah'],
  ['a capital beside a larger city', 33.69, 73.05, 'Islamabad'],
  ['a city across a border from a larger one', 1.47, 103.76, 'Johor Bahru'],
  ['a point across the antimeridian', -16.8, -179.9, 'Labasa'],
])('labels %s', (_, lat, lon, expected) => {
  expect(findNearestCity({ lat, lon })?.name).toBe(expected);
});

test.each([
  [0, -30],
  [90, 0],
])('finds no city within 100 km of %d, %d', (lat, lon) => {
  expect(findNearestCity({ lat, lon })).toBeNull();
});
