import type { Prayer } from '../domain/prayer/types';
import type { LocalDate } from '../domain/time/types';
import { getLocalDate } from '../domain/time/zone';
import { getActiveLocation } from './getActiveLocation';
import type { Runtime } from './getRuntime';

function getToday(runtime: Runtime): LocalDate {
  const { clock, device } = runtime.services;
  return getLocalDate(clock.now(), getActiveLocation(runtime)?.tz ?? device.getTimeZone());
}

export function setPrayedMark(runtime: Runtime, prayer: Prayer, isPrayed: boolean): void {
  const localDate = getToday(runtime);
  runtime.records.prayedMark.update(mark => {
    const others = mark?.localDate === localDate ? mark.prayers.filter(p => p !== prayer) : [];
    return { localDate, prayers: isPrayed ? [...others, prayer] : others };
  });
}

export function deleteExpiredPrayedMark(runtime: Runtime): void {
  const mark = runtime.records.prayedMark.getValue();
  if (mark && mark.localDate !== getToday(runtime)) {
    runtime.records.prayedMark.update(() => null);
  }
}
