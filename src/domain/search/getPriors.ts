import type { Category, DuaEntry } from '../../content/types';

/** Bonus of the first dua of a category. It halves by position `HALF_BONUS_POSITION`. */
const MAX_BONUS = 0.15;
const HALF_BONUS_POSITION = 4;
const DAIF_FACTOR = 0.82;

/** Returns a score multiplier for each dua. A file lists its most commonly used duas first. */
export function getPriors(duas: DuaEntry[], categories: Category[]): number[] {
  const leadingDuaIds = new Set(categories.flatMap(category => category.leadingDuaIds ?? []));
  const countsByCategory = new Map<string, number>();
  return duas.map(({ id, category, grade }) => {
    const filePosition = countsByCategory.get(category) ?? 0;
    countsByCategory.set(category, filePosition + 1);
    const position = leadingDuaIds.has(id) ? Math.min(filePosition, 2) : filePosition;
    return grade === 'daif' ? DAIF_FACTOR : 1 + MAX_BONUS / (1 + position / HALF_BONUS_POSITION);
  });
}
