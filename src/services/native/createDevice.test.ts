import { getTimeZone } from 'react-native-localize';
import { createDevice } from './createDevice';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test('reports a zone that the bundled data has by its name', () => {
  jest.mocked(getTimeZone).mockReturnValue('Asia/Calcutta');

  expect(createDevice().getTimeZone()).toBe('Asia/Calcutta');
});

test('reports a zone that the bundled data lacks by its offset', () => {
  jest.mocked(getTimeZone).mockReturnValue('Asia/Future');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);

  expect(createDevice().getTimeZone()).toBe('GMT+05:30');
});
