import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';

/** Stands in for the times after a change of zone, until a fix arrives or the request fails. */
export function AwaitingFixCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        icon="airplane"
        title={t('location.locating')}
        message={t('today.travel.waiting')}
      >
        <Button
          variant="outline"
          label={t('location.chooseCity')}
          onPress={() => navigation.navigate('CitySearch', { target: 'current' })}
        />
      </EmptyState>
    </Card>
  );
}
