type Fault = string | false | undefined;

/** Returns `<id>: <fault>` for each fault that `check` returns, so one test covers all `entries`. */
export function findFaults<T extends { id: string }>(
  entries: T[],
  check: (entry: T) => Fault | Fault[],
): string[] {
  return entries.flatMap(entry =>
    [check(entry)]
      .flat()
      .filter(Boolean)
      .map(fault => `${entry.id}: ${fault}`),
  );
}

/** Returns a fault for each of `entries` whose key equals that of an earlier entry. */
export function findDuplicates<T extends { id: string }>(
  entries: T[],
  getKey: (entry: T) => string | number,
): string[] {
  const idsByKey = new Map<string | number, string>();
  return findFaults(entries, entry => {
    const earlierId = idsByKey.get(getKey(entry));
    idsByKey.set(getKey(entry), entry.id);
    return earlierId && `same as ${earlierId}`;
  });
}
