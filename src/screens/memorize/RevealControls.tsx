import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import type { Dua } from '../../content/types';
import { useRuntime } from '../../hooks/useRuntime';
import { revealNextWord, setRevealedCount, toggleLayer } from '../../tasks/progress';
import { spacing } from '../../theme';
import { useLayerState } from './useLayerState';

export function RevealControls({ dua }: { dua: Dua }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { maskedLayer, words, revealedCount } = useLayerState(dua);
  const nextWord = words[revealedCount];

  function revealWord(): void {
    revealNextWord(runtime, dua.id, words.length);
    AccessibilityInfo.announceForAccessibility(nextWord?.text ?? '');
  }

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        {maskedLayer ? (
          <>
            <Button
              variant="outline"
              isCompact
              label={t(nextWord ? 'memorize.revealAll' : 'memorize.hideAgain')}
              onPress={() => setRevealedCount(runtime, dua.id, nextWord ? words.length : 0)}
              style={styles.button}
            />
            <Button
              isCompact
              label={t('memorize.nextWord')}
              disabled={!nextWord}
              onPress={revealWord}
              style={styles.button}
            />
          </>
        ) : (
          <Button
            variant="outline"
            isCompact
            icon="eye-off-outline"
            label={t('memorize.hideArabic')}
            onPress={() => toggleLayer(runtime, dua.id, 'arabic')}
            style={styles.button}
          />
        )}
      </View>
      <Text variant="caption" color="textSecondary" isCentered>
        {maskedLayer
          ? t('memorize.wordPosition', { revealedCount, count: words.length })
          : t('memorize.hideHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
