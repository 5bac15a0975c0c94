import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TabHeader } from '../../components/ui/TabHeader';
import { getProgram, getPrograms, type ProgramId } from '../../content';
import { ProgramCard } from './ProgramCard';
import { ProgramRow } from './ProgramRow';

const FEATURED_IDS: ProgramId[] = ['morning', 'evening'];

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const otherPrograms = getPrograms().filter(({ id }) => !FEATURED_IDS.includes(id));
  return (
    <Screen header={<TabHeader title={t('programs.title')} subtitle={t('programs.subtitle')} />}>
      <ScrollBody clears="tabBar">
        {FEATURED_IDS.map(id => (
          <ProgramCard key={id} program={getProgram(id)} />
        ))}
        <SectionTitle>{t('programs.more')}</SectionTitle>
        <ListCard>
          {otherPrograms.map(program => (
            <ProgramRow key={program.id} program={program} />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
