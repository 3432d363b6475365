/** Android cannot read back a value above about 2 MB, so the app keeps every value under half that. */
const MAX_VALUE_BYTES = 1_000_000;

export function createMemoryStorage(entries: Record<string, string> = {}) {
  const storage = {
    items: new Map(Object.entries(entries)),
    failsReads: false,
    failsWrites: false,

    async getAllKeys() {
      if (storage.failsReads) throw new Error('Simulated read failure for the keys');
      return [...storage.items.keys()];
    },

    async getItem(key: string) {
      if (storage.failsReads) throw new Error(`Simulated read failure for "${key}"`);
      return storage.items.get(key) ?? null;
    },

    async setItem(key: string, value: string) {
      if (storage.failsWrites) throw new Error(`Simulated write failure for "${key}"`);
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`"${key}" exceeds 1 MB`);
      storage.items.set(key, value);
    },
  };
  return storage;
}
