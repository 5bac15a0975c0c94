import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { RadioRow } from '../../components/ui/RadioRow';
import { LANGUAGES } from '../../domain/preferences';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { Footnote } from './Footnote';
import { SettingLayout } from './SettingLayout';

export function LanguageSettingScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useSetting('language');
  const updateSettings = useUpdateSettings();
  return (
    <SettingLayout title={t('settings.language.title')}>
      <ListCard role="radiogroup">
        {[null, ...LANGUAGES].map(language => (
          <RadioRow
            key={language ?? 'system'}
            title={language ? LANGUAGE_NAMES[language] : t('settings.language.system')}
            isSelected={language === selectedLanguage}
            onSelect={() => updateSettings({ language })}
          />
        ))}
      </ListCard>
      <Footnote>{t('settings.language.footnote')}</Footnote>
    </SettingLayout>
  );
}
