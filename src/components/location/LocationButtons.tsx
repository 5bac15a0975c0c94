import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationStatus } from '../../hooks/useActiveLocation';
import { useRuntime } from '../../hooks/useRuntime';
import { refreshLocation } from '../../tasks/refreshLocation';
import { Button } from '../ui/Button';

/** The two ways to set the current location. */
export function LocationButtons(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isLocating = useLocationStatus() === 'locating';
  return (
    <>
      <Button
        icon="crosshairs-gps"
        label={t(isLocating ? 'location.locating' : 'location.allow')}
        isBusy={isLocating}
        onPress={() => refreshLocation(runtime, { shouldPrompt: true })}
      />
      <Button
        variant="outline"
        label={t('location.chooseCity')}
        onPress={() => navigation.navigate('CitySearch', { target: 'current' })}
      />
    </>
  );
}
