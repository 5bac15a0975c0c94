import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui/Icon';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListCard } from '../../components/ui/ListCard';
import { RadioRow } from '../../components/ui/RadioRow';
import { THEME_PREFERENCES, type ThemePreference } from '../../domain/preferences';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { SettingLayout } from './SettingLayout';

const THEME_ICONS: Record<ThemePreference, IconName> = {
  system: 'theme-light-dark',
  light: 'weather-sunny',
  dark: 'weather-night',
};

export function ThemeSettingScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  return (
    <SettingLayout title={t('settings.theme.title')}>
      <ListCard role="radiogroup">
        {THEME_PREFERENCES.map(theme => (
          <RadioRow
            key={theme}
            title={t(`settings.theme.names.${theme}`)}
            subtitle={t(`settings.theme.descriptions.${theme}`)}
            trailing={<IconBadge icon={THEME_ICONS[theme]} />}
            isSelected={theme === selectedTheme}
            onSelect={() => updateSettings({ theme })}
          />
        ))}
      </ListCard>
    </SettingLayout>
  );
}
