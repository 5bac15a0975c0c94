import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROGRAM_ICONS } from '../../components/programs/programIcons';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { getProgram } from '../../content';
import type { PrayerDay } from '../../domain/prayer/types';
import {
  suggestProgramByClock,
  suggestProgramByPrayerTimes,
} from '../../domain/programs/suggestProgram';
import { getClockTime } from '../../domain/time/zone';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useLocale } from '../../hooks/useLocale';
import { useRunDescription } from '../../hooks/useRunDescription';

export function ProgramSuggestionCard({ day }: { day: PrayerDay | null }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const navigation = useNavigation();
  const programId = useDeviceState(({ now, timeZone }) =>
    day
      ? suggestProgramByPrayerTimes(now, day)
      : suggestProgramByClock(getClockTime(now, timeZone)),
  );
  const program = getProgram(programId);
  const runDescription = useRunDescription(program);
  const stepCount = t('programs.stepCount', { count: program.steps.length });
  return (
    <ListCard>
      <ListRow
        icon={PROGRAM_ICONS[programId]}
        tone="gold"
        title={localize(program, 'title')}
        subtitle={runDescription ?? t('programs.suggestion', { stepCount })}
        onPress={() => navigation.navigate('Program', { programId })}
      />
    </ListCard>
  );
}
