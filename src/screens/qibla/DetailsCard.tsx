import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { ListCard } from '../../components/ui/ListCard';
import { Text } from '../../components/ui/Text';
import type { Tone } from '../../components/ui/tones';
import type { Location } from '../../domain/location/types';
import { roundDegrees } from '../../domain/qibla/degrees';
import type { Accuracy, CompassReading } from '../../domain/qibla/types';
import { useDeviceState } from '../../hooks/useDeviceState';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { formatLocationSource } from './formatLocationSource';

const ACCURACY_TONES: Record<Accuracy, Tone> = { good: 'primary', fair: 'gold', low: 'danger' };

interface DetailRowProps {
  name: string;
  value: string;
  /** Shows the value as a badge. */
  tone?: Tone;
}

function DetailRow({ name, value, tone }: DetailRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${name}: ${value}`} style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        {name}
      </Text>
      {tone ? <Badge label={value} tone={tone} /> : <Text variant="label">{value}</Text>}
    </View>
  );
}

interface DetailsCardProps {
  location: Location;
  bearing: number;
  status: CompassReading['status'];
  accuracy: Accuracy | null;
}

export const DetailsCard = memo(function DetailRows({
  location,
  bearing,
  status,
  accuracy,
}: DetailsCardProps): ReactElement {
  const { t } = useTranslation();
  const source = useDeviceState(({ now }) => formatLocationSource(t, location, now));
  return (
    <ListCard>
      <DetailRow
        name={t('qibla.details.bearing')}
        value={t('qibla.details.bearingValue', { bearing: roundDegrees(bearing) })}
      />
      {accuracy && (
        <DetailRow
          name={t('qibla.details.accuracy')}
          value={t(`qibla.accuracies.${accuracy}`)}
          tone={ACCURACY_TONES[accuracy]}
        />
      )}
      <DetailRow name={t('qibla.details.location')} value={source} />
      <DetailRow name={t('qibla.details.sensor')} value={t(`qibla.sensorStatuses.${status}`)} />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
