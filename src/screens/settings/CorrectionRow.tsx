import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui/Text';
import type { Location } from '../../domain/location/types';
import { MAX_CORRECTION_MINUTES, type Prayer } from '../../domain/prayer/types';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { usePrayerDay } from '../../hooks/usePrayerDay';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { formatCorrection } from './formatCorrection';
import { StepperRow } from './StepperRow';

interface ResultingTimeProps {
  prayer: Prayer;
  location: Location;
  isCorrected: boolean;
}

function ResultingTime({ prayer, location, isCorrected }: ResultingTimeProps): ReactElement {
  const formatTime = useTimeFormatter();
  const { times } = usePrayerDay(location);
  return (
    <Text variant="subheading" color={isCorrected ? 'goldText' : 'primary'}>
      {formatTime(times[prayer], location.tz)}
    </Text>
  );
}

export function CorrectionRow({ prayer }: { prayer: Prayer }): ReactElement {
  const { t } = useTranslation();
  const location = useActiveLocation();
  const minutes = useSetting('corrections')[prayer];
  const updateSettings = useUpdateSettings();
  const name = t(`prayer.names.${prayer}`);
  return (
    <StepperRow
      name={t('settings.corrections.name', { prayer: name })}
      value={minutes}
      valueText={formatCorrection(t, minutes)}
      min={-MAX_CORRECTION_MINUTES}
      max={MAX_CORRECTION_MINUTES}
      onChange={value =>
        updateSettings(({ corrections }) => ({ corrections: { ...corrections, [prayer]: value } }))
      }
    >
      <Text variant="bodyMedium">{name}</Text>
      {location && (
        <ResultingTime prayer={prayer} location={location} isCorrected={minutes !== 0} />
      )}
    </StepperRow>
  );
}
