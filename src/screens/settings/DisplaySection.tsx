import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useSetting } from '../../hooks/useSetting';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { formatHijriOffset } from './formatHijriOffset';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useSetting('language');
  const theme = useSetting('theme');
  const textSize = useSetting('textSize');
  const hijriOffset = useSetting('hijriOffset');
  return (
    <>
      <SectionTitle>{t('settings.sections.display')}</SectionTitle>
      <ListCard>
        <ListRow
          icon="translate"
          title={t('settings.language.title')}
          subtitle={language ? LANGUAGE_NAMES[language] : t('settings.language.system')}
          onPress={() => navigation.navigate('LanguageSetting')}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('settings.theme.title')}
          subtitle={t(`settings.theme.names.${theme}`)}
          onPress={() => navigation.navigate('ThemeSetting')}
        />
        <ListRow
          icon="format-size"
          title={t('dua.options.textSize')}
          subtitle={t(`dua.options.sizes.${textSize}`)}
          onPress={() => navigation.navigate('ReaderOptions')}
        />
        <ListRow
          icon="calendar-month-outline"
          title={t('settings.hijri.title')}
          subtitle={formatHijriOffset(t, hijriOffset)}
          onPress={() => navigation.navigate('HijriOffsetSetting')}
        />
      </ListCard>
    </>
  );
}
