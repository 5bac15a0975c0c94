import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipRow } from '../../components/counter/ChipRow';
import { Chip } from '../../components/ui/Chip';
import type { Dua } from '../../content/types';
import { useRuntime } from '../../hooks/useRuntime';
import { toggleLayer } from '../../tasks/progress';
import { spacing } from '../../theme';
import { useLayerState } from './useLayerState';

export function LayerChips({ dua }: { dua: Dua }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { layers, hiddenLayers } = useLayerState(dua);
  return (
    <ChipRow>
      {layers.map(layer => {
        const isShown = !hiddenLayers.includes(layer);
        return (
          <Chip
            key={layer}
            role="switch"
            label={t(`memorize.layers.${layer}`)}
            icon={isShown ? 'eye-outline' : 'eye-off-outline'}
            isSelected={isShown}
            onPress={() => toggleLayer(runtime, dua.id, layer)}
            style={styles.chip}
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: spacing.md } });
