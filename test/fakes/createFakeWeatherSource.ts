import type { Coordinates } from '../../src/domain/location/types';
import type { WeatherCondition } from '../../src/domain/weather/types';

export function createFakeWeatherSource() {
  const source = {
    /** Null makes every call fail, as when offline. */
    condition: null as WeatherCondition | null,
    requests: [] as Coordinates[],
    async current(lat: number, lon: number) {
      source.requests.push({ lat, lon });
      if (source.condition === null) {
        throw new Error('The weather source is offline');
      }
      return source.condition;
    },
  };
  return source;
}
