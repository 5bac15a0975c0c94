import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../components/ui/Note';
import { useCalculationSettings } from '../../hooks/useCalculationSettings';
import { useSetting } from '../../hooks/useSetting';

/** Names every setting that the table depends on. */
export function CalculationNote({ hasEstimates }: { hasEstimates: boolean }): ReactElement {
  const { t } = useTranslation();
  const { method, asr, corrections = {} } = useCalculationSettings();
  const sentences = [
    t('timetable.notes.asr', { asr: t(`prayer.asrMethods.${asr}.name`) }),
    Object.values(corrections).some(Boolean) && t('timetable.notes.corrections'),
    hasEstimates && t('timetable.notes.estimated'),
    t(useSetting('hijriOffset') === 0 ? 'timetable.notes.hijri' : 'timetable.notes.hijriAdjusted'),
  ];
  return (
    <Note
      tone="primary"
      title={t(`prayer.methods.${method}`)}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
