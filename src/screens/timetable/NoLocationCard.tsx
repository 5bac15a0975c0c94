import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationButtons } from '../../components/location/LocationButtons';
import { LocationFailureNote } from '../../components/location/LocationFailureNote';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';

export function NoLocationCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon="calendar-month-outline"
        title={t('timetable.noLocation.title')}
        message={t('timetable.noLocation.message')}
      >
        <LocationFailureNote />
        <LocationButtons />
      </EmptyState>
    </Card>
  );
}
