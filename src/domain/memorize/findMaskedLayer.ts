import type { TextLayer } from '../preferences';

/**
 * The layer that is revealed word by word: the first hidden one of `layers`. The words of two
 * layers do not correspond one to one, so any other hidden layer is left out whole.
 */
export function findMaskedLayer(
  layers: readonly TextLayer[],
  hiddenLayers: readonly TextLayer[],
): TextLayer | undefined {
  return layers.find(layer => hiddenLayers.includes(layer));
}
