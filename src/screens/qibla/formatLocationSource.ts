import type { TFunction } from 'i18next';
import type { Location } from '../../domain/location/types';
import type { Instant } from '../../domain/time/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/units';

const AGE_UNITS = [
  { key: 'qibla.days', durationMs: DAY_MS },
  { key: 'time.hours', durationMs: HOUR_MS },
  { key: 'time.minutes', durationMs: MINUTE_MS },
] as const;

/** "GPS · 2 minutes ago", or "Chosen city". */
export function formatLocationSource(t: TFunction, location: Location, now: Instant): string {
  if (location.source === 'manual') {
    return t('qibla.sources.manual');
  }
  const ageMs = now - location.acceptedAt;
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit
    ? t('qibla.sources.gps', { age: t(unit.key, { count: Math.floor(ageMs / unit.durationMs) }) })
    : t('qibla.sources.recentGps');
}
