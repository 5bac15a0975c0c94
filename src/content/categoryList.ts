import { memoize } from './memoize';
import type { Category } from './types';

/** Returns the categories in ascending `order`. */
export const getCategories = memoize((): Category[] => {
  const categories: Category[] = require('./categories.json');
  return [...categories].sort((first, second) => first.order - second.order);
});

export function findCategory(id: string): Category | undefined {
  return getCategories().find(category => category.id === id);
}
