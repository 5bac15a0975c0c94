import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { PRAYERS } from '../../domain/prayer/types';
import { useSetting } from '../../hooks/useSetting';
import { formatCorrection } from './formatCorrection';

export function CorrectionSummaryRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const corrections = useSetting('corrections');
  const correctionSummary = PRAYERS.filter(prayer => corrections[prayer] !== 0)
    .map(prayer => `${t(`prayer.names.${prayer}`)} ${formatCorrection(t, corrections[prayer])}`)
    .join(t('common.listSeparator'));
  return (
    <ListRow
      icon="tune-variant"
      title={t('settings.corrections.title')}
      subtitle={correctionSummary || t('settings.corrections.none')}
      onPress={() => navigation.navigate('CorrectionsSetting')}
    />
  );
}
