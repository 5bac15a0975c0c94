import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationStatus } from '../../hooks/useActiveLocation';
import { useServices } from '../../hooks/useRuntime';
import { Note } from '../ui/Note';

/** Explains why the latest GPS request gave no location, if it did not. */
export function LocationFailureNote(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const status = useLocationStatus();
  if (status === 'idle' || status === 'locating') {
    return null;
  }
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => device.openAppSettings(),
  };
  return (
    <Note
      icon="map-marker-alert-outline"
      message={t(`location.failures.${status}`)}
      actions={status === 'blocked' ? [settingsAction] : []}
    />
  );
}
