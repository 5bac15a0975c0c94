import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconBadge } from '../../components/ui/IconBadge';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getDuasInCategory } from '../../content';
import type { Category } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';

interface CategoryTileProps {
  category: Category;
  style: ViewStyle;
}

const GOLD_CATEGORY_IDS = ['morning', 'evening', 'quran'];

export function CategoryTile({ category, style }: CategoryTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useLocale().localize(category, 'name');
  const countText = t('library.duaCount', { count: getDuasInCategory(category.id).length });
  return (
    <Card isPadded={false} style={style}>
      <Touchable
        label={`${name}${t('common.listSeparator')}${countText}`}
        onPress={() => navigation.navigate('Category', { categoryId: category.id })}
        style={styles.tile}
      >
        <IconBadge
          icon={category.icon as IconName}
          tone={GOLD_CATEGORY_IDS.includes(category.id) ? 'gold' : 'primary'}
        />
        <View style={styles.text}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
  text: { flex: 1 },
});
