import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { setBackgroundWeather } from '../../tasks/setBackgroundWeather';
import { BackgroundWeatherNote } from './BackgroundWeatherNote';
import { Footnote } from './Footnote';

export function WeatherSection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const updateSettings = useUpdateSettings();
  const areMomentsOn = useSetting('weatherMoments');
  const isBackgroundOn = useSetting('backgroundWeather');
  return (
    <>
      <SectionTitle>{t('settings.sections.weather')}</SectionTitle>
      <ListCard>
        <SwitchRow
          icon="weather-rainy"
          title={t('settings.weather.moments.title')}
          subtitle={t('settings.weather.moments.description')}
          isOn={areMomentsOn}
          onChange={weatherMoments => updateSettings({ weatherMoments })}
        />
        <SwitchRow
          icon="weather-cloudy-clock"
          title={t('settings.weather.background.title')}
          subtitle={t('settings.weather.background.description')}
          isOn={isBackgroundOn}
          onChange={isOn => setBackgroundWeather(runtime, isOn)}
        />
      </ListCard>
      {isBackgroundOn && <BackgroundWeatherNote />}
      <Footnote>{t('settings.weather.noProvider')}</Footnote>
    </>
  );
}
