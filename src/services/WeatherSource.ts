import type { WeatherCondition } from '../domain/weather/types';

export interface WeatherSource {
  /** Rejects when the condition cannot be obtained. */
  current(lat: number, lon: number): Promise<WeatherCondition>;
}
