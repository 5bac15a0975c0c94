import { createCityGeocoder } from './createCityGeocoder';

const mockLoadCities = jest.fn(() => jest.requireActual('../content/cities/cities.json'));
jest.mock('../content/cities/cities.json', () => mockLoadCities());

test('loads the city list on the first query, not on creation', async () => {
  jest.resetModules();
  mockLoadCities.mockClear();
  const geocoder = require('./createCityGeocoder').createCityGeocoder();
  expect(mockLoadCities).not.toHaveBeenCalled();
  await geocoder.search('makkah');
  expect(mockLoadCities).toHaveBeenCalledTimes(1);
});

test('reverse resolves to the nearest city', async () => {
  expect(await createCityGeocoder().reverse(24.47, 39.61)).toMatchObject({ name: 'Medina' });
});

test('search resolves to the matching cities', async () => {
  expect(await createCityGeocoder().search('makkah')).toMatchObject([{ name: 'Mecca' }]);
});
