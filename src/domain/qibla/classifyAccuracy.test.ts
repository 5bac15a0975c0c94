import { classifyAccuracy } from './classifyAccuracy';

test.each([
  [0, 'good'],
  [15, 'good'],
  [15.1, 'fair'],
  [30, 'fair'],
  [30.1, 'low'],
])('an error of %d° is %s', (accuracyDegrees, expectedAccuracy) => {
  expect(classifyAccuracy(accuracyDegrees)).toBe(expectedAccuracy);
});
