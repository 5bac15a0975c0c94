export type WeatherCondition = 'clear' | 'rain' | 'thunder' | 'wind';

export interface WeatherSource {
  /** Rejects when the condition cannot be obtained. */
  current(lat: number, lon: number): Promise<WeatherCondition>;
}
