import { HOUR_MS } from '../domain/time/units';
import type { WeatherMoment } from '../domain/weather/types';
import { getActiveLocation } from './getActiveLocation';
import type { Runtime } from './getRuntime';

const AFTER_RAIN_DURATION_MS = 2 * HOUR_MS;

async function findWeatherMoment(runtime: Runtime): Promise<WeatherMoment | null> {
  const { services, records } = runtime;
  const location = getActiveLocation(runtime);
  if (!location || !records.settings.getValue().weatherMoments) {
    return null;
  }
  const condition = await services.weatherSource.current(location.lat, location.lon);
  const now = services.clock.now();
  if (condition === 'rain') {
    records.weatherHistory.update(history => ({ ...history, lastRainAt: now }));
  }
  if (condition !== 'clear') {
    return condition;
  }
  const { lastRainAt } = records.weatherHistory.getValue();
  return lastRainAt !== null && now - lastRainAt < AFTER_RAIN_DURATION_MS ? 'afterRain' : null;
}

/** Updates Today's weather card. A failed call hides the card silently. */
export async function refreshWeatherMoment(runtime: Runtime): Promise<void> {
  const moment = await findWeatherMoment(runtime).catch(() => null);
  const { weatherMoments } = runtime.records.settings.getValue();
  runtime.session.weather.setState({ moment: weatherMoments ? moment : null });
}
