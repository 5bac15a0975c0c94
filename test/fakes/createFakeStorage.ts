/** The subset of `Map` that holds the items. */
export type StorageBackend = Pick<Map<string, string>, 'get' | 'clear'> & {
  set(key: string, value: string): unknown;
};

export function createFakeStorage<Backend extends StorageBackend>(items: Backend) {
  const storage = {
    items,
    unreadableKeys: [] as string[],
    isWriteFailing: false,
    async getItem(key: string) {
      if (storage.unreadableKeys.includes(key)) {
        throw new Error(`Reading key=${key} failed`);
      }
      return items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (storage.isWriteFailing) {
        throw new Error(`Writing key=${key} failed`);
      }
      items.set(key, value);
    },
    async clear() {
      if (storage.isWriteFailing) {
        throw new Error('Clearing the storage failed');
      }
      items.clear();
    },
  };
  return storage;
}
