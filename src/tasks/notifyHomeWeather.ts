import { WEATHER_DUA_IDS } from '../content/weatherDuaIds';
import type { Location } from '../domain/location/types';
import { HOUR_MS } from '../domain/time/units';
import { getI18n } from '../i18n/getI18n';
import { getLanguage } from './getLanguage';
import type { Runtime } from './getRuntime';
import { createDuaLink } from './links';

/** Weather that returns within this gap continues the same event. */
const WEATHER_EVENT_GAP_MS = 6 * HOUR_MS;

/** The home location, if it is set and both weather switches are on. */
export function getBackgroundWeatherLocation({ records }: Runtime): Location | null {
  const { weatherMoments, backgroundWeather } = records.settings.getValue();
  return weatherMoments && backgroundWeather ? records.homeLocation.getValue() : null;
}

/** Notifies once per weather event at home. Rejects if the weather call or the display fails. */
export async function notifyHomeWeather(runtime: Runtime): Promise<void> {
  const { services, records } = runtime;
  const home = getBackgroundWeatherLocation(runtime);
  if (!home || (await services.reminderScheduler.permissionState()) !== 'granted') {
    return;
  }
  const condition = await services.weatherSource.current(home.lat, home.lon);
  if (condition === 'clear') {
    return;
  }
  const now = services.clock.now();
  const { notifiedEventSeenAt } = records.weatherHistory.getValue();
  if (notifiedEventSeenAt === null || now - notifiedEventSeenAt > WEATHER_EVENT_GAP_MS) {
    const { t } = getI18n(getLanguage(runtime));
    await services.reminderScheduler.display({
      id: 'weather',
      title: t(`weather.${condition}.homeTitle`),
      body: t(`weather.${condition}.body`),
      channel: { id: 'weather', name: t('weather.channel') },
      link: createDuaLink(WEATHER_DUA_IDS[condition]),
    });
  }
  records.weatherHistory.update(history => ({ ...history, notifiedEventSeenAt: now }));
}
