import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useSetting } from '../../hooks/useSetting';

export function CalculationMethodRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const method = useSetting('method');
  return (
    <ListRow
      icon="angle-acute"
      title={t('prayer.methodTitle')}
      subtitle={t(`prayer.methods.${method}`)}
      onPress={() => navigation.navigate('MethodSetting')}
    />
  );
}
