import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationButtons } from '../../components/location/LocationButtons';
import { LocationFailureNote } from '../../components/location/LocationFailureNote';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';

export function NoLocationCards(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <EmptyState
          icon="map-marker-outline"
          title={t('today.noLocation.title')}
          message={t('today.noLocation.message')}
        >
          <LocationFailureNote />
          <LocationButtons />
        </EmptyState>
      </Card>
      <ListCard>
        <ListRow
          icon="book-open-page-variant-outline"
          tone="gold"
          title={t('today.readDua.title')}
          subtitle={t('today.readDua.message')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
      </ListCard>
    </>
  );
}
