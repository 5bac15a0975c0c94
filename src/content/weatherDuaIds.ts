import type { WeatherMoment } from '../domain/weather/types';

export const WEATHER_DUA_IDS: Record<WeatherMoment, string> = {
  rain: 'when-it-rains',
  afterRain: 'after-rain',
  thunder: 'on-hearing-thunder',
  wind: 'when-the-wind-blows',
};
