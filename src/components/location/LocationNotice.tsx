import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ForeignZoneNote } from './ForeignZoneNote';
import { Note } from '../ui/Note';
import type { Location } from '../../domain/location/types';
import { useLocationStatus } from '../../hooks/useActiveLocation';
import { useHasLeftTimeZone } from '../../hooks/useHasLeftTimeZone';
import { useRuntime } from '../../hooks/useRuntime';
import { formatLocationLabel } from '../../i18n/formatLocationLabel';
import { keepChosenCity } from '../../tasks/keepChosenCity';
import { refreshLocation } from '../../tasks/refreshLocation';

/** Says so whenever the times on Today may not be those of where the phone is. */
export function LocationNotice({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isBlocked = useLocationStatus() === 'blocked';
  const city = formatLocationLabel(t, location);

  if (!useHasLeftTimeZone(location)) {
    return <ForeignZoneNote location={location} />;
  }
  if (location.source === 'manual') {
    return (
      <Note
        icon="airplane"
        title={t('today.travel.keepTitle', { city })}
        message={t('today.travel.keepMessage', { city })}
        actions={[
          { label: t('today.travel.keep'), onPress: () => keepChosenCity(runtime) },
          {
            label: t('today.travel.change'),
            onPress: () => navigation.navigate('LocationOptions', { target: 'current' }),
          },
        ]}
      />
    );
  }
  return (
    <Note
      icon="map-marker-alert-outline"
      title={t('today.travel.staleTitle')}
      message={
        location.label
          ? t('today.travel.staleMessage', { city })
          : t('today.travel.staleUnlabelled')
      }
      actions={[
        isBlocked
          ? {
              label: t('common.openSettings'),
              onPress: () => runtime.services.device.openAppSettings(),
            }
          : {
              label: t('common.tryAgain'),
              onPress: () => refreshLocation(runtime, { shouldPrompt: true }),
            },
        {
          label: t('location.chooseCity'),
          onPress: () => navigation.navigate('CitySearch', { target: 'current' }),
        },
      ]}
    />
  );
}
