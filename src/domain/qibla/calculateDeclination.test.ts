import { calculateDeclination } from './calculateDeclination';

const NEW_YORK = { lat: 40.7128, lon: -74.006 };

afterEach(() => jest.restoreAllMocks());

// Expected values are from pygeomag with WMM2025.
test.each([
  ['New York', NEW_YORK, -12.45],
  ['Cape Town', { lat: -33.9249, lon: 18.4241 }, -26.86],
  ['Auckland', { lat: -36.8485, lon: 174.7633 }, 20.35],
])('the declination in %s is east positive', (_city, location, expectedDeclination) => {
  expect(calculateDeclination(location, Date.UTC(2027, 0, 1))).toBeCloseTo(expectedDeclination, 1);
});

test.each([
  ['1970-01-01', '2025-01-01'],
  ['2030-01-01', '2029-12-31'],
  ['2100-01-01', '2029-12-31'],
])('%s is outside the model and gives the value of %s without a warning', (date, validDate) => {
  const warn = jest.spyOn(console, 'warn');
  expect(calculateDeclination(NEW_YORK, Date.parse(date))).toBe(
    calculateDeclination(NEW_YORK, Date.parse(validDate)),
  );
  expect(warn).not.toHaveBeenCalled();
});
