import { useMemo } from 'react';
import type { Dua } from '../../content/types';
import { findMaskedLayer } from '../../domain/memorize/findMaskedLayer';
import { splitWords, type Word } from '../../domain/memorize/splitWords';
import { TEXT_LAYERS, type TextLayer } from '../../domain/preferences';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import { useProgress } from './useProgress';

export interface LayerState {
  /** The Arabic, and the layers that the reader has on. */
  layers: TextLayer[];
  hiddenLayers: TextLayer[];
  maskedLayer: TextLayer | undefined;
  /** The words of `maskedLayer`. */
  words: Word[];
  revealedCount: number;
}

export function useLayerState(dua: Dua): LayerState {
  const { showTranslit, showTranslation } = useVisibleLayers();
  const isEnabled = { arabic: true, translit: showTranslit, translation: showTranslation };
  const layers = TEXT_LAYERS.filter(layer => isEnabled[layer]);
  const hiddenLayers = useProgress(dua.id, progress => progress.hiddenLayers);
  const lastPos = useProgress(dua.id, progress => progress.lastPos);
  const maskedLayer = findMaskedLayer(layers, hiddenLayers);
  const words = useMemo(
    () => (maskedLayer ? splitWords(dua[maskedLayer]) : []),
    [dua, maskedLayer],
  );
  return {
    layers,
    hiddenLayers,
    maskedLayer,
    words,
    revealedCount: Math.min(lastPos, words.length),
  };
}
