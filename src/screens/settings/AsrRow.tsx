import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useSetting } from '../../hooks/useSetting';

export function AsrRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const asr = useSetting('asr');
  return (
    <ListRow
      icon="sun-angle-outline"
      title={t('prayer.asrTitle')}
      subtitle={t(`prayer.asrMethods.${asr}.name`)}
      onPress={() => navigation.navigate('AsrSetting')}
    />
  );
}
