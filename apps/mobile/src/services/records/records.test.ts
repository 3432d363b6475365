import { defineListRecord } from '@tactwell/core/records';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryStorage } from '@test/support/memoryStorage.ts';
import { createRecords } from './records';

const codec = defineListRecord({ key: 'numbers', label: 'numbers', schema: z.number() });
const DAMAGED_TEXT = `${codec.encode([1])}\n{"vers`;
const NEWER_TEXT = '{"version":2,"data":"one"}';

function openRecord(storedText?) {
  const storage = createMemoryStorage(storedText === undefined ? {} : { numbers: storedText });
  const onError = vi.fn();
  const record = createRecords({ storage, createId: () => 'id', onError }).open(codec);
  return { record, storage, onError };
}

it('loads the default for an absent record', async () => {
  expect(await openRecord().record.load()).toEqual({ status: 'valid', value: [] });
});

it('applies concurrent updates in order, after the first read', async () => {
  const { record, storage } = openRecord(codec.encode([1]));
  await Promise.all([2, 3].map((item) => record.update((items) => [...items, item])));
  expect(storage.items.get('numbers')).toBe(codec.encode([1, 2, 3]));
});

describe('a failed write', () => {
  it('is reported', async () => {
    const { record, storage, onError } = openRecord();
    storage.failsWrites = true;
    expect(await record.save([1])).toBe(false);
    expect(onError).toHaveBeenCalledWith({ type: 'writeFailed', label: 'numbers' });
  });

  it('leaves the stored value as the base of the next update', async () => {
    const { record, storage } = openRecord(codec.encode([1]));
    storage.failsWrites = true;
    await record.save([2]);
    storage.failsWrites = false;
    expect(await record.update((items) => [...items, 3])).toEqual({ isSaved: true, value: [1, 3] });
  });
});

describe('a damaged record', () => {
  it('keeps its original text through later saves', async () => {
    const { record, storage } = openRecord(DAMAGED_TEXT);
    await record.save([5]);
    expect(storage.items.get('damaged/numbers/id')).toBe(DAMAGED_TEXT);
  });

  it('is not overwritten while its backup cannot be written', async () => {
    const { record, storage } = openRecord(DAMAGED_TEXT);
    const { setItem } = storage;
    storage.setItem = (key, text) => (key === 'numbers' ? setItem(key, text) : Promise.reject());
    await record.save([5]);
    expect(storage.items.get('numbers')).toBe(DAMAGED_TEXT);
  });

  it('is reported once', async () => {
    const { record, onError } = openRecord(DAMAGED_TEXT);
    await record.load();
    await record.save([5]);
    expect(onError.mock.calls).toEqual([[{ type: 'damaged', label: 'numbers' }]]);
  });
});

it('refuses to overwrite a record from a newer version', async () => {
  const { record, storage } = openRecord(NEWER_TEXT);
  expect(await record.save([5])).toBe(false);
  expect(storage.items.get('numbers')).toBe(NEWER_TEXT);
});

it('refuses to overwrite a record that could not be read', async () => {
  const { record, storage } = openRecord(codec.encode([1]));
  storage.failsReads = true;
  expect(await record.save([5])).toBe(false);
  expect(storage.items.get('numbers')).toBe(codec.encode([1]));
});
