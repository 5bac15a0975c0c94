import { useState } from 'react';
import type { SavedItem } from '../../store/records/savedItemsRecord';
import { mergeSavedItems } from '../../tasks/savedItems';

/** Every item that has been in `savedItems` since the calling screen mounted, in saved order. */
export function useListedItems(savedItems: SavedItem[]): SavedItem[] {
  const [listedItems, setListedItems] = useState(savedItems);
  const mergedItems = mergeSavedItems(listedItems, savedItems);
  if (mergedItems.length !== listedItems.length) {
    setListedItems(mergedItems);
  }
  return mergedItems;
}
