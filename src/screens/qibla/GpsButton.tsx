import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { useLocationStatus } from '../../hooks/useActiveLocation';
import { useRuntime } from '../../hooks/useRuntime';
import { refreshLocation } from '../../tasks/refreshLocation';

/** Replaces the current location with a new fix. */
export function GpsButton({
  label,
  variant,
}: Pick<ButtonProps, 'label' | 'variant'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLocating = useLocationStatus() === 'locating';
  return (
    <Button
      variant={variant}
      icon="crosshairs-gps"
      label={isLocating ? t('location.locating') : label}
      isBusy={isLocating}
      onPress={() => refreshLocation(runtime, { shouldPrompt: true })}
    />
  );
}
