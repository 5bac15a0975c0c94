import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useRecord } from '../../hooks/useRecord';
import { useSetting } from '../../hooks/useSetting';

export function HighLatitudeRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const highLat = useSetting('highLat');
  const isSetByMethod = useRecord('settings', ({ method }) => method === 'MoonsightingCommittee');
  return (
    <ListRow
      icon="earth"
      title={t('settings.highLatitude.title')}
      subtitle={
        isSetByMethod
          ? t('settings.highLatitude.setByMethod')
          : t(`settings.highLatitude.rules.${highLat}.name`)
      }
      onPress={() => navigation.navigate('HighLatitudeSetting')}
    />
  );
}
