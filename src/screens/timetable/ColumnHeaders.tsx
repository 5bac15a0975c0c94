import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { TIME_NAMES } from '../../domain/prayer/types';
import { createThemedStyles, spacing } from '../../theme';
import { ROW_PADDING, useColumnScale } from './tableLayout';

/** "Maghrib" in `captionStrong`, with a gap. */
const MAX_NAME_WIDTH = 47;

/** Hidden from screen readers, because the label of each row names its times. */
export function ColumnHeaders(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useColumnScale(MAX_NAME_WIDTH);
  return (
    <View aria-hidden style={styles.row}>
      {TIME_NAMES.map(name => (
        <Text
          key={name}
          variant="captionStrong"
          color="primary"
          scale={scale}
          isCentered
          style={styles.cell}
        >
          {t(`prayer.names.${name}`)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  cell: { flex: 1 },
}));
