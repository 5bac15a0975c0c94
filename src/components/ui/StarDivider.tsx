import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { Star } from './Star';

export function StarDivider(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.line} />
      <Star size={15} color="gold" />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    width: '72%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.gold, opacity: 0.6 },
}));
