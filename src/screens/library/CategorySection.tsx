import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { getCategories } from '../../content';
import type { CategoryGroup } from '../../content/types';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import { CategoryTile } from './CategoryTile';

export function CategorySection({ group }: { group: CategoryGroup }): ReactElement {
  const { t } = useTranslation();
  const tileStyle = useIsNarrowLayout() ? styles.fullWidth : styles.halfWidth;
  return (
    <>
      <SectionTitle>{t(`library.groups.${group}`)}</SectionTitle>
      <View style={styles.grid}>
        {getCategories()
          .filter(category => category.group === group)
          .map(category => (
            <CategoryTile key={category.id} category={category} style={tileStyle} />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
