import { MINUTE_MS } from '../domain/time/units';
import { getLocalDate } from '../domain/time/zone';
import type { Unsubscribe } from '../services/types';
import { readDeviceState } from '../store/createSessionStores';
import { queueDueBanners } from './banners';
import { getActiveLocation } from './getActiveLocation';
import type { Runtime } from './getRuntime';
import { refreshDerivedState } from './refreshDerivedState';
import { refreshStaleLocation } from './refreshStaleLocation';
import { refreshWeatherMoment } from './refreshWeatherMoment';
import { synchronizeRecords } from './synchronizeRecords';
import { watchStorageFaults } from './watchStorageFaults';

/** Lets a burst of changes, such as taps on a stepper, cause one rebuild after the frame. */
const CHANGE_DEBOUNCE_MS = 200;
const WEATHER_INTERVAL_MINUTES = 15;

function getMinuteIndex(instant: number): number {
  return Math.floor(instant / MINUTE_MS);
}

/** Reacts to the foreground, the clock, the zone and stored changes until unsubscribed. */
export function startMonitoring(runtime: Runtime): Unsubscribe {
  const { services, records, session } = runtime;
  let stopTicks: Unsubscribe | undefined;
  let refreshTimerId: ReturnType<typeof setTimeout> | undefined;

  function refreshNow(): void {
    clearTimeout(refreshTimerId);
    refreshTimerId = undefined;
    refreshDerivedState(runtime);
  }

  function requestRefresh(): void {
    clearTimeout(refreshTimerId);
    refreshTimerId = setTimeout(refreshNow, CHANGE_DEBOUNCE_MS);
  }

  function handleTick(): void {
    const previous = session.device.getState();
    const current = readDeviceState(services);
    const hasZoneChanged = current.timeZone !== previous.timeZone;
    if (!hasZoneChanged && getMinuteIndex(current.now) === getMinuteIndex(previous.now)) {
      return;
    }
    session.device.setState(current);
    queueDueBanners(runtime, previous.now, current.now);
    const tz = getActiveLocation(runtime)?.tz ?? current.timeZone;
    if (hasZoneChanged || getLocalDate(current.now, tz) !== getLocalDate(previous.now, tz)) {
      refreshStaleLocation(runtime);
      refreshNow();
    } else if (getMinuteIndex(current.now) % WEATHER_INTERVAL_MINUTES === 0) {
      refreshWeatherMoment(runtime);
    }
  }

  async function enterForeground(): Promise<void> {
    session.device.setState(readDeviceState(services));
    stopTicks ??= services.clock.subscribeToTicks(handleTick);
    await synchronizeRecords(runtime);
    refreshStaleLocation(runtime);
    requestRefresh();
  }

  function enterBackground(): void {
    stopTicks?.();
    stopTicks = undefined;
    session.banners.setState({ queue: [] });
    // Timers do not run in the background.
    if (refreshTimerId !== undefined) {
      refreshNow();
    }
  }

  const subscriptions = [
    watchStorageFaults(runtime),
    services.lifecycle.subscribe(isInForeground =>
      isInForeground ? enterForeground() : enterBackground(),
    ),
    ...[records.settings, records.currentLocation, records.homeLocation].map(record =>
      record.subscribe(() =>
        services.lifecycle.isInForeground() ? requestRefresh() : refreshNow(),
      ),
    ),
  ];
  if (services.lifecycle.isInForeground()) {
    enterForeground();
  }

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopTicks?.();
    clearTimeout(refreshTimerId);
  };
}
