import type { WordingChange } from '../../src/content/types';

interface ReversedWording {
  arabic: string;
  faults: string[];
}

/** Replaces every `displayText` in `arabic` with its `sourceText`, in one pass. */
export function reverseWordingChanges(arabic: string, changes: WordingChange[]): ReversedWording {
  const unusedChanges = new Set(changes);
  let reversed = '';
  for (let index = 0; index < arabic.length;) {
    const change = changes.find(
      ({ displayText }) => displayText !== '' && arabic.startsWith(displayText, index),
    );
    reversed += change ? change.sourceText : arabic.charAt(index);
    index += change ? change.displayText.length : 1;
    if (change) {
      unusedChanges.delete(change);
    }
  }
  const faults = [...unusedChanges].map(
    ({ displayText }) => `wordingChanges displayText "${displayText}" does not occur in arabic`,
  );
  return { arabic: reversed, faults };
}
