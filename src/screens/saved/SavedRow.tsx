import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DuaRow } from '../../components/dua/DuaRow';
import { SaveButton } from '../../components/dua/SaveButton';
import type { Dua } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';

interface SavedRowProps {
  dua: Dua;
  isSaved: boolean;
  onUnsave(): void;
  onRestore(): void;
}

export function SavedRow({ dua, isSaved, onUnsave, onRestore }: SavedRowProps): ReactElement {
  const { t } = useTranslation();
  const title = useLocale().localize(dua, 'title');
  return (
    <DuaRow
      dua={dua}
      isRemoved={!isSaved}
      action={
        <SaveButton
          isPlain
          label={t('library.saved.toggle', { title })}
          isSaved={isSaved}
          onToggle={isSaved ? onUnsave : onRestore}
        />
      }
    />
  );
}
