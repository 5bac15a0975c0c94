import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../components/ui/Note';
import type { PrayerDay } from '../../domain/prayer/types';

export function EstimatedTimesNote({ day }: { day: PrayerDay }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (day.estimatedTimes.length === 0) {
    return null;
  }
  const isPolar = day.estimatedTimes.includes('sunrise');
  return (
    <Note
      icon="earth"
      title={day.times.isha >= day.nextFajr ? t('today.estimated.ishaEqualsFajr') : undefined}
      message={t(isPolar ? 'today.estimated.polar' : 'today.estimated.twilight')}
      actions={[
        {
          label: t('today.estimated.changeRule'),
          onPress: () => navigation.navigate('HighLatitudeSetting'),
        },
      ]}
    />
  );
}
