import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { StarDivider } from '../../components/ui/StarDivider';
import type { Dua } from '../../content/types';
import { spacing } from '../../theme';
import { LAYER_COMPONENTS } from './layerComponents';
import { MaskedText } from './MaskedText';
import { useLayerState } from './useLayerState';
import { useScrollToWord } from './useScrollToWord';

export function LayersCard({ dua }: { dua: Dua }): ReactElement {
  const { layers, hiddenLayers, maskedLayer, revealedCount } = useLayerState(dua);
  const { scrollProps, contentRef, wordRef } = useScrollToWord(revealedCount);
  const renderedLayers = layers.filter(
    layer => layer === maskedLayer || !hiddenLayers.includes(layer),
  );
  return (
    <ScrollBody clears="footer" {...scrollProps}>
      <View ref={contentRef} collapsable={false}>
        <Card style={styles.card}>
          {renderedLayers.map((layer, index) => {
            const LayerText = LAYER_COMPONENTS[layer];
            return (
              <Fragment key={layer}>
                {index === 1 && <StarDivider />}
                {layer === maskedLayer ? (
                  <MaskedText dua={dua} layer={layer} nextWordRef={wordRef} />
                ) : (
                  <LayerText>{dua[layer]}</LayerText>
                )}
              </Fragment>
            );
          })}
        </Card>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
