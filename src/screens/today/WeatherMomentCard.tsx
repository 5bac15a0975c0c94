import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { IconName } from '../../components/ui/Icon';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { WEATHER_DUA_IDS } from '../../content/weatherDuaIds';
import type { WeatherMoment } from '../../domain/weather/types';
import { useRuntime } from '../../hooks/useRuntime';

const MOMENT_ICONS: Record<WeatherMoment, IconName> = {
  rain: 'weather-pouring',
  afterRain: 'weather-partly-cloudy',
  thunder: 'weather-lightning',
  wind: 'weather-windy',
};

export function WeatherMomentCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moment = useStore(useRuntime().session.weather, state => state.moment);
  if (!moment) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon={MOMENT_ICONS[moment]}
        tone="gold"
        title={t(`weather.${moment}.title`)}
        subtitle={t(`weather.${moment}.body`)}
        onPress={() => navigation.navigate('DuaDetail', { duaId: WEATHER_DUA_IDS[moment] })}
      />
    </ListCard>
  );
}
