export type WeatherCondition = 'clear' | 'rain' | 'thunder' | 'wind';

export type WeatherMoment = 'rain' | 'afterRain' | 'thunder' | 'wind';
