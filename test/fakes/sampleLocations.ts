import type { Location } from '../../src/domain/location/types';

function createLocation(
  label: string,
  countryCode: string,
  lat: number,
  lon: number,
  tz: string,
): Location {
  return { lat, lon, tz, label, countryCode, source: 'manual', acceptedAt: 0, deviceTz: tz };
}

export const sampleLocations = {
  manchester: createLocation('Manchester', 'GB', 53.481, -2.237, 'Europe/London'),
  london: createLocation('London', 'GB', 51.509, -0.126, 'Europe/London'),
  makkah: createLocation('Mecca', 'SA', 21.427, 39.826, 'Asia/Riyadh'),
  kaaba: createLocation('Mecca', 'SA', 21.4225, 39.8262, 'Asia/Riyadh'),
  dubai: createLocation('Dubai', 'AE', 25.077, 55.309, 'Asia/Dubai'),
  cairo: createLocation('Cairo', 'EG', 30.063, 31.25, 'Africa/Cairo'),
  newYork: createLocation('New York City', 'US', 40.714, -74.006, 'America/New_York'),
  jakarta: createLocation('Jakarta', 'ID', -6.215, 106.845, 'Asia/Jakarta'),
  makassar: createLocation('Makassar', 'ID', -5.149, 119.432, 'Asia/Makassar'),
  oulu: createLocation('Oulu', 'FI', 65.012, 25.468, 'Europe/Helsinki'),
  tromso: createLocation('Tromsø', 'NO', 69.649, 18.955, 'Europe/Oslo'),
  apia: createLocation('Apia', 'WS', -13.833, -171.767, 'Pacific/Apia'),
  honolulu: createLocation('Honolulu', 'US', 21.307, -157.858, 'Pacific/Honolulu'),
  auckland: createLocation('Auckland', 'NZ', -36.849, 174.763, 'Pacific/Auckland'),
};
