import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui/Text';
import type { Instant } from '../../domain/time/types';
import { MINUTE_MS } from '../../domain/time/units';
import { useDeviceState } from '../../hooks/useDeviceState';

function formatCountdown(t: TFunction, totalMinutes: number): string {
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  const hours = t('today.countdown.hours', { count: hourCount });
  const minutes = t('today.countdown.minutes', { count: minuteCount });
  if (hourCount > 0 && minuteCount > 0) {
    return t('today.countdown.twoUnits', { hours, minutes });
  }
  return t('today.countdown.oneUnit', { duration: hourCount > 0 ? hours : minutes });
}

export function Countdown({ target }: { target: Instant }): ReactElement {
  const { t } = useTranslation();
  const totalMinutes = useDeviceState(({ now }) => Math.ceil((target - now) / MINUTE_MS));
  return (
    <Text variant="label" color="onGradientGold">
      {formatCountdown(t, totalMinutes)}
    </Text>
  );
}
