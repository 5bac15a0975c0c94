import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Location } from '../../domain/location/types';
import { haveSameOffset } from '../../domain/time/zone';
import { useDeviceState } from '../../hooks/useDeviceState';
import { Note } from '../ui/Note';

/** Names whose time is shown, when that differs from the phone's clock. */
export function ForeignZoneNote({ location }: { location: Location }): ReactElement | null {
  const { t } = useTranslation();
  if (useDeviceState(({ now, timeZone }) => haveSameOffset(now, location.tz, timeZone))) {
    return null;
  }
  const message = location.label
    ? t('location.foreignZone', { city: location.label })
    : t('location.foreignZoneUnlabelled');
  return <Note icon="clock-outline" tone="primary" message={message} />;
}
