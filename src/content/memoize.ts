/** Returns a function that calls `computeValue` once, on first use, and caches the result. */
export function memoize<T extends object | string>(computeValue: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= computeValue());
}
