import type { Location } from '../src/domain/location/types';
import { sampleLocations } from '../test/fakes/sampleLocations';
import type { RecordSeeds } from '../test/fakes/seedRecords';

export function readSampleLocation(name: string | null): Location | undefined {
  if (name !== null && !(name in sampleLocations)) {
    throw new Error(`Unknown location "${name}"; expected one of ${Object.keys(sampleLocations)}`);
  }
  return sampleLocations[name as keyof typeof sampleLocations];
}

/** The records that the query string asks for. Asking for any of them skips first launch. */
export function parseRecordSeeds(query: URLSearchParams, now: number): RecordSeeds {
  if (!['city', 'screen', 'settings', 'records'].some(name => query.has(name))) {
    return {};
  }
  const seeds: RecordSeeds = JSON.parse(query.get('records') ?? '{}');
  const city = readSampleLocation(query.get('city'));
  if (city) {
    const source = query.get('source') === 'gps' ? 'gps' : 'manual';
    seeds.currentLocation = { ...city, source, acceptedAt: now };
  }
  seeds.settings = {
    ...JSON.parse(localStorage.getItem('settings') ?? '{}').data,
    onboarded: true,
    ...(query.has('weather') && { weatherMoments: true }),
    ...JSON.parse(query.get('settings') ?? '{}'),
  };
  return seeds;
}
