/** Stores positive `value` at `key` unless `values` already has a greater one. */
export function keepMaximum<K>(values: Map<K, number>, key: K, value: number): void {
  if (value > (values.get(key) ?? 0)) {
    values.set(key, value);
  }
}
