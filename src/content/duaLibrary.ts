import { findCategory } from './categoryList';
import { createDua } from './createDua';
import { memoize } from './memoize';
import { readDuaEntries } from './readDuaEntries';
import { selectCategoryDuas } from './selectCategoryDuas';
import type { Dua } from './types';

/** Returns every dua, in category order and then file order. */
export const getDuas = memoize((): Dua[] => readDuaEntries().map(createDua));

const getDuasById = memoize(() => new Map(getDuas().map(dua => [dua.id, dua])));

const duasByCategoryId = new Map<string, Dua[]>();

export function findDua(id: string): Dua | undefined {
  return getDuasById().get(id);
}

/** Returns the same array on each call. It is empty for an unknown `categoryId`. */
export function getDuasInCategory(categoryId: string): Dua[] {
  let duas = duasByCategoryId.get(categoryId);
  if (!duas) {
    const category = findCategory(categoryId);
    duas = category ? selectCategoryDuas(getDuas(), category) : [];
    duasByCategoryId.set(categoryId, duas);
  }
  return duas;
}
