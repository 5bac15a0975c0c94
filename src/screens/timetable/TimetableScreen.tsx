import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { addMonths } from '../../domain/time/localDate';
import type { LocalDate } from '../../domain/time/types';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useIsAwaitingFix } from '../../hooks/useIsAwaitingFix';
import { useToday } from '../../hooks/usePrayerDay';
import { useSetting } from '../../hooks/useSetting';
import { formatLocationLabel } from '../../i18n/formatLocationLabel';
import { AwaitingFixCard } from '../../components/location/AwaitingFixCard';
import { MonthSelector } from './MonthSelector';
import { MonthTable } from './MonthTable';
import { NoLocationCard } from './NoLocationCard';

export function TimetableScreen(): ReactElement {
  const { t } = useTranslation();
  const location = useActiveLocation();
  const method = useSetting('method');
  const isAwaitingFix = useIsAwaitingFix(location);
  const currentFirstDate = addMonths(useToday(location), 0);
  const [selectedFirstDate, setSelectedFirstDate] = useState<LocalDate | null>(null);
  const firstDate = selectedFirstDate ?? currentFirstDate;
  // The screen's frame and the month's name do not wait for the rows.
  const tableFirstDate = useDeferredValue<LocalDate | null>(firstDate, null);

  if (!location || isAwaitingFix) {
    return (
      <Screen header={<ScreenHeader title={t('timetable.title')} />}>
        <ScrollBody>{location ? <AwaitingFixCard /> : <NoLocationCard />}</ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('timetable.title')}
          subtitle={`${formatLocationLabel(t, location)} · ${t(`prayer.methods.${method}`)}`}
          action={
            firstDate !== currentFirstDate && (
              <IconButton
                icon="calendar-today-outline"
                label={t('timetable.currentMonth')}
                onPress={() => setSelectedFirstDate(null)}
              />
            )
          }
        />
      }
      footer={<MonthSelector firstDate={firstDate} onChange={setSelectedFirstDate} />}
    >
      {tableFirstDate && (
        <MonthTable key={tableFirstDate} location={location} firstDate={tableFirstDate} />
      )}
    </Screen>
  );
}
