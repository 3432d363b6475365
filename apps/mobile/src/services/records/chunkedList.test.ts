import { defineListRecord } from '@tactwell/core/records';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryStorage } from '@test/support/memoryStorage.ts';
import { openChunkedList } from './chunkedList';
import { createRecords } from './records';

const schema = z.object({ id: z.string(), name: z.string().optional() });
const codec = defineListRecord({ key: 'items', label: 'items', schema });

const createItems = (ids) => [...ids].map((id) => ({ id }));

function openList(storage = createMemoryStorage()) {
  const onError = vi.fn();
  const list = openChunkedList(createRecords({ storage, createId: () => 'id', onError }), codec, 2);
  return { list, storage, onError };
}

async function storeItems(ids) {
  const { list, storage } = openList();
  await list.append(createItems(ids));
  return storage;
}

async function loadIds(storage) {
  const { list } = openList(storage);
  await list.load();
  return list.getItems().map(({ id }) => id);
}

it('reloads what any sequence of appends and removals left', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(5), fc.nat(20))), async (steps) => {
      const { list, storage } = openList();
      const expectedIds = new Set();
      let nextId = 0;
      for (const [appendCount, removedId] of steps) {
        const ids = Array.from({ length: appendCount }, () => String(nextId++));
        await Promise.all([list.append(createItems(ids)), list.remove(String(removedId))]);
        for (const id of ids) expectedIds.add(id);
        expectedIds.delete(String(removedId));
      }
      expect((await loadIds(storage)).sort()).toEqual([...expectedIds].sort());
    }),
  );
});

it('rewrites only the chunk that holds the updated items, once', async () => {
  const { list, storage } = openList(await storeItems('abcde'));
  const setItem = vi.spyOn(storage, 'setItem');
  await list.update(['c', 'd'], { name: 'new' });
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['items/1']);
});

it('keeps the chunks that were saved before a write failed', async () => {
  const { list, storage } = openList();
  vi.spyOn(storage, 'setItem').mockResolvedValueOnce().mockRejectedValue(new Error('Disk full'));
  expect(await list.append(createItems('abcde'))).toBe(false);
  expect(list.getItems()).toEqual(createItems('ab'));
});

it('loads the items around a damaged one', async () => {
  const storage = await storeItems('abcde');
  storage.items.set('items/1', storage.items.get('items/1').slice(0, -3));
  expect(await loadIds(storage)).toEqual([...'abce']);
});

it('loads the chunks after a missing one', async () => {
  const storage = await storeItems('abcde');
  storage.items.delete('items/0');
  expect(await loadIds(storage)).toEqual([...'cde']);
});

it.each(['getAllKeys', 'getItem'])('refuses to append after %s failed', async (method) => {
  const { list, storage, onError } = openList(await storeItems('abc'));
  vi.spyOn(storage, method).mockRejectedValueOnce(new Error('Database locked'));
  expect(await list.append(createItems('x'))).toBe(false);
  expect(onError).toHaveBeenLastCalledWith({ type: 'readFailed', label: 'items' });
  expect(await loadIds(storage)).toEqual([...'abc']);
});

it('refuses to clear while a chunk is unreadable, because its items would return', async () => {
  const { list, storage } = openList(await storeItems('abc'));
  vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database locked'));
  expect(await list.clear()).toBe(false);
  expect(await loadIds(storage)).toEqual([...'abc']);
});
