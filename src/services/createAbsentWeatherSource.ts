import type { WeatherSource } from './WeatherSource';

/** The release has no weather provider, so coordinates never leave the phone. */
export function createAbsentWeatherSource(): WeatherSource {
  return {
    current: () => Promise.reject(new Error('No weather provider is configured')),
  };
}
