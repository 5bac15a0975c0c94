import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { PRAYERS } from '../../domain/prayer/types';
import { useCalculationSettings } from '../../hooks/useCalculationSettings';
import { useSetting } from '../../hooks/useSetting';
import { AsrRow } from './AsrRow';
import { formatCorrection } from './formatCorrection';

export function PrayerSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSetting('school');
  const corrections = useSetting('corrections');
  const { method, highLat } = useCalculationSettings();
  const correctionSummary = PRAYERS.filter(prayer => corrections[prayer] !== 0)
    .map(prayer => `${t(`prayer.names.${prayer}`)} ${formatCorrection(t, corrections[prayer])}`)
    .join(t('common.listSeparator'));
  return (
    <>
      <SectionTitle>{t('settings.sections.prayer')}</SectionTitle>
      <ListCard>
        <ListRow
          icon="school-outline"
          title={t('settings.school.title')}
          subtitle={school ? t(`prayer.schools.${school}`) : t('settings.school.unset')}
          onPress={() => navigation.navigate('SchoolSetting')}
        />
        <ListRow
          icon="angle-acute"
          title={t('prayer.methodTitle')}
          subtitle={t(`prayer.methods.${method}`)}
          onPress={() => navigation.navigate('MethodSetting')}
        />
        <AsrRow />
        <ListRow
          icon="earth"
          title={t('settings.highLatitude.title')}
          subtitle={
            method === 'MoonsightingCommittee'
              ? t('settings.highLatitude.setByMethod')
              : t(`settings.highLatitude.rules.${highLat}.name`)
          }
          onPress={() => navigation.navigate('HighLatitudeSetting')}
        />
        <ListRow
          icon="tune-variant"
          title={t('settings.corrections.title')}
          subtitle={correctionSummary || t('settings.corrections.none')}
          onPress={() => navigation.navigate('CorrectionsSetting')}
        />
      </ListCard>
    </>
  );
}
