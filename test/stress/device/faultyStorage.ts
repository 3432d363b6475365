import { createMemoryStorage } from '../../support/memoryStorage.ts';

export function createFaultyStorage(random, { delayFunction }) {
  const memory = createMemoryStorage();

  const storage = {
    items: memory.items,
    /** `flaky` fails half of all writes, and `full` those that need more space. */
    condition: 'healthy',
    unreadableKey: null,
    failedWriteCount: 0,
    /** The keys whose stored value may differ from the app's, through no fault of the app. */
    staleKeys: new Set(),
    damagedTexts: [],

    getAllKeys: delayFunction(memory.getAllKeys),

    getItem: delayFunction((key) => {
      if (key === storage.unreadableKey) throw new Error(`Simulated read failure for "${key}"`);
      return memory.getItem(key);
    }),

    async setItem(key, text) {
      storage.staleKeys.add(key);
      await writeText(key, text);
      storage.staleKeys.delete(key);
    },
  };

  const writeText = delayFunction((key, text) => {
    const needsSpace = text.length > (memory.items.get(key)?.length ?? 0);
    const failures = { healthy: false, flaky: random.drawBoolean(), full: needsSpace };
    if (!failures[storage.condition]) return memory.setItem(key, text);

    storage.failedWriteCount++;
    throw new Error(`Simulated write failure for "${key}"`);
  });

  return storage;
}
