import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useSetting } from '../../hooks/useSetting';

export function SchoolRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSetting('school');
  return (
    <ListRow
      icon="school-outline"
      title={t('settings.school.title')}
      subtitle={school ? t(`prayer.schools.${school}`) : t('settings.school.unset')}
      onPress={() => navigation.navigate('SchoolSetting')}
    />
  );
}
