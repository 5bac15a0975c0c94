import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant, TimeZone } from '../domain/time/types';
import { getClockTime } from '../domain/time/zone';
import { formatClockTime } from '../i18n/formatClockTime';
import { useDeviceState } from './useDeviceState';

/** Formats an instant in a zone by the phone's 12 or 24 hour setting. */
export function useTimeFormatter(): (instant: Instant, tz: TimeZone) => string {
  const { t } = useTranslation();
  const uses24HourClock = useDeviceState(state => state.uses24HourClock);
  return useCallback(
    (instant, tz) => formatClockTime(t, getClockTime(instant, tz), uses24HourClock),
    [t, uses24HourClock],
  );
}
