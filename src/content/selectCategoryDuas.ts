import type { Category, DuaEntry } from './types';

type CategorisedDua = Pick<DuaEntry, 'id' | 'category' | 'secondaryCategories'>;

/** Returns `leadingDuaIds` first, then the own entries of `category`, then its secondary ones. */
export function selectCategoryDuas<T extends CategorisedDua>(
  duas: T[],
  category: Pick<Category, 'id' | 'leadingDuaIds'>,
): T[] {
  const members = [
    ...duas.filter(dua => dua.category === category.id),
    ...duas.filter(dua => dua.secondaryCategories?.includes(category.id)),
  ];
  const leadingDuas = (category.leadingDuaIds ?? []).flatMap(id =>
    members.filter(dua => dua.id === id),
  );
  return [...new Set([...leadingDuas, ...members])];
}
