import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import type { Program } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';

/** Leads from a category to the guided program for the same occasion. */
export function ProgramLink({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.link}>
      <ListRow
        leading={<Icon name="play-circle-outline" size={28} />}
        title={useLocale().localize(program, 'title')}
        subtitle={t('library.programHint')}
        onPress={() => navigation.navigate('Program', { programId: program.id })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: { marginBottom: spacing.md, borderRadius: radii.lg, backgroundColor: colors.primaryTint },
}));
