import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import type { Location } from '../../domain/location/types';
import { useRecord } from '../../hooks/useRecord';
import { formatLocationLabel } from '../../i18n/formatLocationLabel';

export function LocationSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useRecord('currentLocation', location => location);
  const home = useRecord('homeLocation', location => location);

  function describeLocation(location: Location | null): string {
    return location
      ? `${formatLocationLabel(t, location)} · ${t(`settings.location.sources.${location.source}`)}`
      : t('settings.location.unset');
  }

  return (
    <>
      <SectionTitle>{t('settings.sections.location')}</SectionTitle>
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title={t('settings.location.current')}
          subtitle={!current && home ? t('settings.location.usingHome') : describeLocation(current)}
          onPress={() => navigation.navigate('LocationOptions', { target: 'current' })}
        />
        <ListRow
          icon="home-outline"
          title={t('location.home.title')}
          subtitle={describeLocation(home)}
          onPress={() => navigation.navigate('LocationOptions', { target: 'home' })}
        />
      </ListCard>
    </>
  );
}
