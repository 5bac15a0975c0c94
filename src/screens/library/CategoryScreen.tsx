import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DuaList } from '../../components/dua/DuaList';
import { DuaRow } from '../../components/dua/DuaRow';
import { NotFoundScreen } from '../../components/dua/NotFoundScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findCategory, getDuasInCategory, getPrograms } from '../../content';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/types';
import { ProgramLink } from './ProgramLink';

export function CategoryScreen({ route }: ScreenProps<'Category'>): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const category = findCategory(route.params.categoryId);
  if (!category) {
    return <NotFoundScreen />;
  }
  const duas = getDuasInCategory(category.id);
  const program = getPrograms().find(({ id }) => id === category.id);
  return (
    <Screen
      header={
        <ScreenHeader
          title={localize(category, 'name')}
          subtitle={t('library.duaCount', { count: duas.length })}
        />
      }
    >
      <DuaList
        data={duas}
        renderItem={({ item }) => <DuaRow dua={item} />}
        ListHeaderComponent={program && <ProgramLink program={program} />}
      />
    </Screen>
  );
}
