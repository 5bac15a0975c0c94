import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../components/dua/SaveButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findCategory } from '../../content';
import type { Dua } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { useRecord } from '../../hooks/useRecord';
import { useRuntime } from '../../hooks/useRuntime';
import { hasSavedItem, saveDua, unsaveDua } from '../../tasks/savedItems';

/** Names the category. The dua's title, which can fill several lines, scrolls with the text. */
export function DuaHeader({ dua }: { dua: Dua }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const runtime = useRuntime();
  const isSaved = useRecord('savedItems', items => hasSavedItem(items, dua.id));
  const category = findCategory(dua.category);
  return (
    <ScreenHeader
      title={category ? localize(category, 'name') : ''}
      action={
        <SaveButton
          label={t('dua.save')}
          isSaved={isSaved}
          onToggle={() => (isSaved ? unsaveDua(runtime, dua.id) : saveDua(runtime, dua.id))}
        />
      }
    />
  );
}
