import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dua } from '../../content/types';
import { formatCitation } from '../../i18n/formatCitation';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';
import { GradeBadge } from './GradeBadge';

interface SourceLineProps {
  dua: Dua;
  isCentered?: boolean;
}

/** The grade and the strongest source. */
export const SourceLine = memo(function GradeAndSource({
  dua,
  isCentered = false,
}: SourceLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <GradeBadge grade={dua.grade} />
      <Text variant="caption" color="textSecondary">
        {formatCitation(t, dua)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  centered: { justifyContent: 'center' },
});
