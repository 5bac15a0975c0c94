import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { IconButton } from '../ui/IconButton';

interface UndoRowProps {
  canUndo: boolean;
  onUndo(): void;
  /** Centred in the row. */
  children: ReactNode;
}

/** The row below a counter. Undo is in its corner, away from the counting thumb. */
export function UndoRow({ canUndo, onUndo, children }: UndoRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="undo-variant"
        label={t('tasbeeh.counter.undo')}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: MIN_TOUCH_SIZE },
  content: { flex: 1, alignItems: 'center' },
});
