import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import type { Dua } from '../../content/types';
import { formatCitation } from '../../i18n/formatCitation';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { VerificationNote } from './VerificationNote';

interface EvidenceCardProps {
  dua: Dua;
  onExpandNote(): void;
}

/** Every cited record, the grader and the verification note. */
export function EvidenceCard({ dua, onExpandNote }: EvidenceCardProps): ReactElement {
  const { t } = useTranslation();
  const otherRefs = dua.sourceRefs.slice(1);
  return (
    <ListCard>
      <ListRow
        icon="book-open-variant"
        tone="gold"
        title={formatCitation(t, dua)}
        subtitle={otherRefs
          .map(ref => t('sources.alsoIn', { source: formatSourceRef(t, ref) }))
          .join('\n')}
      />
      {dua.gradedBy && (
        <ListRow
          icon="scale-balance"
          tone={dua.grade === 'daif' ? 'danger' : 'gold'}
          title={t(`sources.grades.${dua.grade}`)}
          subtitle={t('sources.gradedBy', { grader: t(`sources.graders.${dua.gradedBy}`) })}
        />
      )}
      {dua.contextRefs && (
        <ListRow
          icon="script-text-outline"
          tone="gold"
          title={t('sources.context')}
          subtitle={dua.contextRefs.map(ref => formatSourceRef(t, ref)).join('\n')}
        />
      )}
      <VerificationNote dua={dua} onExpand={onExpandNote} />
    </ListCard>
  );
}
