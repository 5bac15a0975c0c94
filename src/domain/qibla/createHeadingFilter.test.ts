import { createHeadingFilter } from './createHeadingFilter';

function createFilterAt(magneticHeading) {
  const filter = createHeadingFilter();
  filter.setSample({ magneticHeading, accuracyDegrees: 10 });
  filter.advanceReading();
  return filter;
}

function listHeadings(filter, magneticHeading, stepCount) {
  filter.setSample({ magneticHeading, accuracyDegrees: 10 });
  return Array.from({ length: stepCount }, () => filter.advanceReading().magneticHeading);
}

test('is calibrating before the first sample', () => {
  expect(createHeadingFilter().advanceReading()).toEqual({ status: 'calibrating' });
});

test('outputs the first sample unchanged', () => {
  expect(listHeadings(createHeadingFilter(), 200, 1)).toEqual([200]);
});

test('converges within 20 steps after a single sample', () => {
  expect(listHeadings(createFilterAt(10), 189, 20).at(-1)).toBe(189);
});

test('crosses north by the shorter arc', () => {
  const headings = listHeadings(createFilterAt(355), 5, 20);
  expect(headings.filter(heading => heading > 5 && heading < 355)).toEqual([]);
});

test('reduces alternating noise to less than half', () => {
  const filter = createFilterAt(100);
  const errors = [106, 94, 106, 94].map(sample =>
    Math.abs(listHeadings(filter, sample, 1)[0] - 100),
  );
  expect(Math.max(...errors)).toBeLessThan(3);
});

test('ignores the heading of an uncalibrated sample', () => {
  const filter = createFilterAt(100);
  filter.setSample({ magneticHeading: 0, accuracyDegrees: null });
  expect(filter.advanceReading()).toEqual({ status: 'calibrating' });
  expect(listHeadings(filter, 120, 1)).toEqual([120]);
});
