import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { useLocationStatus } from '../../hooks/useActiveLocation';
import { useRuntime } from '../../hooks/useRuntime';
import { refreshLocation } from '../../tasks/refreshLocation';

/** Stands in for the times after a change of zone, until a fix arrives or the request fails. */
export function AwaitingFixCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isIdle = useLocationStatus() === 'idle';

  // A request always ends, so having one under way is what bounds the wait.
  useEffect(() => {
    if (isIdle) {
      refreshLocation(runtime, { shouldPrompt: false });
    }
  }, [isIdle, runtime]);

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
