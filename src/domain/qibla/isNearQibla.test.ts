import { isNearQibla } from './isNearQibla';

test.each([
  [5, false, true],
  [-5, false, true],
  [5.1, false, false],
  [8, true, true],
  [-8.1, true, false],
])('a turn of %d° with wasNear %p gives %p', (turnDegrees, wasNear, expected) => {
  expect(isNearQibla(turnDegrees, wasNear)).toBe(expected);
});
