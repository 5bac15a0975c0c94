import { findMaskedLayer } from '../domain/memorize/findMaskedLayer';
import { TEXT_LAYERS, type TextLayer } from '../domain/preferences';
import { DEFAULT_REPETITION_TARGET, type Progress } from '../store/records/progressRecord';
import type { Runtime } from './getRuntime';

const INITIAL_PROGRESS = { repetitions: 0, hiddenLayers: [], lastPos: 0 };

/** The progress of a dua, or the defaults if none is stored. */
export function selectProgress(entries: Progress[], duaId: string): Progress {
  return (
    entries.find(entry => entry.duaId === duaId) ?? {
      ...INITIAL_PROGRESS,
      duaId,
      target: DEFAULT_REPETITION_TARGET,
      updatedAt: 0,
    }
  );
}

function updateProgress(
  { records, services }: Runtime,
  duaId: string,
  getChange: (progress: Progress) => Partial<Progress>,
): void {
  const updatedAt = services.clock.now();
  records.progress.update(entries => {
    const progress = selectProgress(entries, duaId);
    const others = entries.filter(entry => entry.duaId !== duaId);
    return [...others, { ...progress, ...getChange(progress), updatedAt }];
  });
}

/** `lastPos` indexes the masked layer, so it returns to 0 when that layer changes. */
export function toggleLayer(runtime: Runtime, duaId: string, layer: TextLayer): void {
  updateProgress(runtime, duaId, ({ hiddenLayers: previousLayers, lastPos }) => {
    const hiddenLayers = previousLayers.includes(layer)
      ? previousLayers.filter(other => other !== layer)
      : [...previousLayers, layer];
    const isMaskUnchanged =
      findMaskedLayer(TEXT_LAYERS, hiddenLayers) === findMaskedLayer(TEXT_LAYERS, previousLayers);
    return { hiddenLayers, lastPos: isMaskUnchanged ? lastPos : 0 };
  });
}

export function revealNextWord(runtime: Runtime, duaId: string, wordCount: number): void {
  updateProgress(runtime, duaId, ({ lastPos }) => ({ lastPos: Math.min(lastPos + 1, wordCount) }));
}

export function setRevealedCount(runtime: Runtime, duaId: string, lastPos: number): void {
  updateProgress(runtime, duaId, () => ({ lastPos }));
}

export function setRepetitionTarget(runtime: Runtime, duaId: string, target: number): void {
  updateProgress(runtime, duaId, () => ({ target }));
}

export function countRepetition(runtime: Runtime, duaId: string): void {
  updateProgress(runtime, duaId, ({ repetitions }) => ({ repetitions: repetitions + 1 }));
  const { repetitions, target } = selectProgress(runtime.records.progress.getValue(), duaId);
  runtime.services.haptics.trigger(repetitions === target ? 'success' : 'tick');
}

export function undoRepetition(runtime: Runtime, duaId: string): void {
  updateProgress(runtime, duaId, ({ repetitions }) => ({
    repetitions: Math.max(repetitions - 1, 0),
  }));
}

/** Keeps the target. */
export function resetProgress(runtime: Runtime, duaId: string): void {
  updateProgress(runtime, duaId, () => INITIAL_PROGRESS);
}
