import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ForeignZoneNote } from '../../components/location/ForeignZoneNote';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { getPrayerRakah } from '../../content';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useIsAwaitingFix } from '../../hooks/useIsAwaitingFix';
import { useToday } from '../../hooks/usePrayerDay';
import { useSchool } from '../../hooks/useSchool';
import { formatPrayerName, isJumuah } from '../../i18n/formatPrayerName';
import type { ScreenProps } from '../../navigation/types';
import { SourcesCard } from './SourcesCard';
import { UnitsCard } from './UnitsCard';
import { WindowCard } from './WindowCard';

export function PrayerDetailScreen({ route }: ScreenProps<'PrayerDetail'>): ReactElement {
  const { prayer } = route.params;
  const { t } = useTranslation();
  const location = useActiveLocation();
  const isAwaitingFix = useIsAwaitingFix(location);
  const today = useToday(location);
  const school = useSchool();
  const guide = getPrayerRakah(prayer, school);
  const jumuahGuide = isJumuah(prayer, today) ? getPrayerRakah('jumuah', school) : null;
  return (
    <Sheet
      title={formatPrayerName(t, prayer, today)}
      subtitle={t('prayer.detail.school', { school: t(`prayer.schools.${school}`) })}
    >
      {location && !isAwaitingFix && (
        <>
          <ForeignZoneNote location={location} />
          <WindowCard prayer={prayer} guide={guide} location={location} />
        </>
      )}
      {jumuahGuide && (
        <>
          <SectionTitle>{t('prayer.detail.jumuahUnits')}</SectionTitle>
          <UnitsCard guide={jumuahGuide} />
        </>
      )}
      <SectionTitle>
        {t(jumuahGuide ? 'prayer.detail.dhuhrUnits' : 'prayer.detail.units')}
      </SectionTitle>
      <UnitsCard guide={guide} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('prayer.detail.legend')}
      </Text>
      <SectionTitle>{t('prayer.detail.sources')}</SectionTitle>
      <SourcesCard guides={jumuahGuide ? [jumuahGuide, guide] : [guide]} />
    </Sheet>
  );
}
