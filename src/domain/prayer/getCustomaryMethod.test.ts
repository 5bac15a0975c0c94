import { getCustomaryMethod } from './getCustomaryMethod';

test.each([
  ['SA', { method: 'UmmAlQura', asr: 'standard' }],
  ['pk', { method: 'Karachi', asr: 'hanafi' }],
  ['JP', null],
  ['', null],
])('the customary method of "%s" is %j', (countryCode, expected) => {
  expect(getCustomaryMethod(countryCode)).toEqual(expected);
});
