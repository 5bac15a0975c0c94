import { calculateTurn, roundDegrees } from './degrees';

test.each([
  [32, 0, -32],
  [359, 1, 2],
  [1, 359, -2],
  [-725, 10, 15],
])('the shorter turn from %d° to %d° is %d°', (from, to, expectedTurn) => {
  expect(calculateTurn(from, to)).toBe(expectedTurn);
});

test.each([
  [359.6, 0],
  [-0.2, 0],
  [-12.45, 348],
])('%d° rounds to %d°', (degrees, expectedDegrees) => {
  expect(roundDegrees(degrees)).toBe(expectedDegrees);
});
