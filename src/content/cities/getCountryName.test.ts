import { getCountryName } from './getCountryName';

jest.mock('./cities.json', () => {
  throw new Error('cities.json must not be loaded');
});

test.each([
  ['EG', 'en', 'Egypt'],
  ['EG', 'ar', 'مصر'],
  ['ZZ', 'en', 'ZZ'],
])('%s in %s is %s, without loading the cities', (countryCode, language, expected) => {
  expect(getCountryName(countryCode, language)).toBe(expected);
});
