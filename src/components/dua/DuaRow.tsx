import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { getOpeningPhrase } from '../../content';
import type { Dua } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { formatCitation } from '../../i18n/formatCitation';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { ArabicPhrase } from './ArabicPhrase';
import { HighlightedTitle } from './HighlightedTitle';
import { SourceLine } from './SourceLine';

interface DuaRowProps {
  dua: Dua;
  /** The search text whose matches are marked in the title. */
  query?: string;
  /** Dims the row by colour and not by opacity, which would lower the text's contrast. */
  isRemoved?: boolean;
  /** One `IconButton`, beside the title. */
  action?: ReactNode;
}

/** A card with the title, opening phrase, grade and source, which opens the dua. */
export const DuaRow = memo(function DuaRowCard({
  dua,
  query = '',
  isRemoved = false,
  action,
}: DuaRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const title = useLocale().localize(dua, 'title');
  // A no-break space keeps the ellipsis from wrapping onto a line of its own.
  const phrase = getOpeningPhrase(dua).replace(' …', '\u00A0…');
  const color = isRemoved ? 'textSecondary' : undefined;
  const label = [
    title,
    t(`sources.grades.${dua.grade}`),
    formatCitation(t, dua),
    isRemoved && t('library.saved.removed'),
  ]
    .filter(Boolean)
    .join(t('common.listSeparator'));

  function openDua(): void {
    Keyboard.dismiss();
    navigation.navigate('DuaDetail', { duaId: dua.id });
  }

  return (
    <Card isPadded={false} style={[styles.card, isRemoved && styles.removed]}>
      <Touchable label={label} onPress={openDua} style={styles.content}>
        <View style={action ? styles.titleBesideAction : undefined}>
          <HighlightedTitle title={title} query={query} color={color} />
        </View>
        <ArabicPhrase size={22} color={color}>
          {phrase}
        </ArabicPhrase>
        <SourceLine dua={dua} />
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: { marginBottom: spacing.md },
  removed: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
    boxShadow: [],
  },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleBesideAction: { paddingEnd: MIN_TOUCH_SIZE - spacing.sm },
  action: { position: 'absolute', top: spacing.xs, end: spacing.xs },
}));
