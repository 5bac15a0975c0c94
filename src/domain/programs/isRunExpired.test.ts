import { isRunExpired } from './isRunExpired';

const parseRiyadhTime = dayAndTime => Date.parse(`2027-01-${dayAndTime}+03:00`);

test.each([
  ['morning', '11T05:00', '11T23:59', false],
  ['morning', '11T23:59', '12T00:00', true],
  ['morning', '12T07:00', '11T07:00', true],
  ['waking', '11T05:00', '12T04:00', true],
  ['evening', '11T23:50', '12T00:10', false],
  ['evening', '11T17:00', '12T16:00', true],
  ['sleep', '11T23:50', '12T05:59', false],
  ['sleep', '11T23:50', '12T06:00', true],
  ['sleep', '12T00:30', '12T22:00', true],
  ['after-prayer', '11T23:50', '12T00:35', false],
  ['after-prayer', '11T18:00', '11T18:46', true],
  ['after-prayer', '11T18:00', '11T12:00', true],
])('a %s run updated at %s, read at %s, has expired: %s', (programId, updatedAt, now, expected) => {
  const run = { programId, updatedAt: parseRiyadhTime(updatedAt) };

  expect(isRunExpired(run, parseRiyadhTime(now), 'Asia/Riyadh')).toBe(expected);
});
