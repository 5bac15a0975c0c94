import { resolveTimeZone } from './resolveTimeZone';

const NOW = Date.parse('2027-01-15T12:00Z');
const DILI = { lat: -8.5586, lon: 125.5736 };
const RIYADH = { lat: 24.69, lon: 46.72 };
const BADAJOZ = { lat: 38.88, lon: -6.97 };

test.each([
  ['far from a border, the coordinates win', RIYADH, 'Europe/London', 'Asia/Riyadh'],
  ['a distant zone of the same offset is not adopted', RIYADH, 'Europe/Moscow', 'Asia/Riyadh'],
  ['an unknown device zone is ignored', RIYADH, 'Mars/Olympus', 'Asia/Riyadh'],
  ['near a border, the device wins', BADAJOZ, 'Europe/Lisbon', 'Europe/Lisbon'],
  ['near a border, an alias matches by offset', BADAJOZ, 'Portugal', 'Europe/Lisbon'],
  ['near a border, a distant device zone is ignored', BADAJOZ, 'Asia/Dubai', 'Europe/Madrid'],
  ['in Dili, the device wins over the grid', DILI, 'Asia/Dili', 'Asia/Dili'],
  ['in Dili, a fixed offset matches the city', DILI, 'GMT+09:00', 'Asia/Dili'],
  ['in Dili, the city wins over the grid', DILI, 'Europe/London', 'Asia/Dili'],
  [
    'a nautical zone is not adopted on the coast',
    { lat: 43.36, lon: -8.41 },
    'Atlantic/Azores',
    'Europe/Madrid',
  ],
  ['the open sea has a nautical zone', { lat: 0, lon: -30 }, 'Asia/Dubai', 'Etc/GMT+2'],
  [
    'the antimeridian is sampled on both sides',
    { lat: -16.8, lon: 180 },
    'Pacific/Fiji',
    'Pacific/Fiji',
  ],
])('%s', (_, coordinates, deviceTz, expected) => {
  expect(resolveTimeZone(coordinates, deviceTz, NOW)).toBe(expected);
});
