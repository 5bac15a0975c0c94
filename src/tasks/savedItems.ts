import type { SavedItem } from '../store/records/savedItemsRecord';
import type { Runtime } from './getRuntime';

export function hasSavedItem(items: SavedItem[], duaId: string): boolean {
  return items.some(item => item.duaId === duaId);
}

/** Returns one item per dua: those of `leadingItems`, then the others of `items`. */
export function mergeSavedItems(leadingItems: SavedItem[], items: SavedItem[]): SavedItem[] {
  return [...new Map([...leadingItems, ...items].map(item => [item.duaId, item])).values()];
}

export function saveDua({ records, services }: Runtime, duaId: string): void {
  const savedAt = services.clock.now();
  records.savedItems.update(items =>
    hasSavedItem(items, duaId) ? items : [...items, { duaId, savedAt }],
  );
}

export function unsaveDua({ records }: Runtime, duaId: string): void {
  records.savedItems.update(items => items.filter(item => item.duaId !== duaId));
}

/** Saves `duaId` again with the position and `savedAt` that it has in `listedItems`. */
export function restoreSavedDua(
  { records }: Runtime,
  duaId: string,
  listedItems: SavedItem[],
): void {
  records.savedItems.update(items =>
    mergeSavedItems(listedItems, items).filter(
      item => item.duaId === duaId || hasSavedItem(items, item.duaId),
    ),
  );
}
