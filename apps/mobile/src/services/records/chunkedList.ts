import { removeById } from '@tactwell/core/collections';
import type { RecordCodec } from '@tactwell/core/records';
import pLimit from 'p-limit';
import type { Records, StoredRecord } from './records';

/** An updated item is in both lists, in its old and its new form. */
type ChangeListener<Item> = (change: { added: Item[]; removed: Item[] }) => void;

/**
 * A list that is too large for one stored value, kept in the records `<key>/0`, `<key>/1` and so
 * on. An edit rewrites one chunk. Each method that writes resolves with whether it was saved.
 */
export interface ChunkedList<Item> {
  /** Reads the list once. `isComplete` is false if any stored item could not be read. */
  load(): Promise<{ isComplete: boolean }>;
  getItems(): Item[];
  /** Calls `listener` each time a chunk is loaded or saved. */
  subscribe(listener: ChangeListener<Item>): void;
  /** Consumes `items` one chunk at a time. Chunks saved before a failure stay in the list. */
  append(items: Iterable<Item>): Promise<boolean>;
  /** Writes each chunk that holds one of `ids` once. */
  update(ids: readonly string[], changes: Partial<Item>): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  clear(): Promise<boolean>;
}

interface Chunk<Item> {
  record: StoredRecord<Item[]>;
  items: Item[];
}

/** Reading ahead hides storage latency, but a touch waits for every chunk that has arrived. */
const MAX_CONCURRENT_READS = 4;

function countChunks(keys: string[], listKey: string): number {
  const prefix = `${listKey}/`;
  const indexes = keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
  return Math.max(-1, ...indexes.map(Number)) + 1;
}

function getDifference<Item>(items: Item[], excludedItems: Item[]): Item[] {
  return items.filter((item) => !excludedItems.includes(item));
}

export function openChunkedList<Item extends { id: string }>(
  records: Records,
  codec: RecordCodec<Item[]>,
  chunkSize: number,
): ChunkedList<Item> {
  const enqueue = pLimit(1);
  const chunks: Chunk<Item>[] = [];
  const listeners: ChangeListener<Item>[] = [];
  let loading: Promise<{ isComplete: boolean }> | undefined;
  let blockingError: 'readFailed' | 'newerVersion' | undefined;

  function openNextChunk(): Chunk<Item> {
    const record = records.open({ ...codec, key: `${codec.key}/${chunks.length}` });
    const chunk = { record, items: [] };
    chunks.push(chunk);
    return chunk;
  }

  function setChunkItems(chunk: Chunk<Item>, items: Item[]) {
    const added = getDifference(items, chunk.items);
    const removed = getDifference(chunk.items, items);
    chunk.items = items;
    for (const listener of listeners) listener({ added, removed });
  }

  async function readChunk(chunk: Chunk<Item>) {
    const { status, value } = await chunk.record.load();
    setChunkItems(chunk, value);
    return status;
  }

  async function readChunks() {
    const keys = await records.listKeys();
    if (!keys) {
      blockingError = 'readFailed';
      records.reportError({ type: blockingError, label: codec.label });
      return { isComplete: false };
    }

    const limitReads = pLimit(MAX_CONCURRENT_READS);
    const storedChunks = Array.from({ length: countChunks(keys, codec.key) }, openNextChunk);
    const statuses = await Promise.all(storedChunks.map((chunk) => limitReads(readChunk, chunk)));
    blockingError = statuses.find((status) => status === 'readFailed' || status === 'newerVersion');
    return { isComplete: statuses.every((status) => status === 'valid') };
  }

  function load() {
    return (loading ??= readChunks());
  }

  async function saveChunk(chunk: Chunk<Item>, items: Item[]): Promise<boolean> {
    const isSaved = await chunk.record.save(items);
    if (isSaved) setChunkItems(chunk, items);
    return isSaved;
  }

  function findChunkWithSpace(): Chunk<Item> {
    return chunks.find(({ items }) => items.length < chunkSize) ?? openNextChunk();
  }

  /** Resolves with false, and reports why, if intact items may be stored but not loaded. */
  async function checkFullyLoaded(): Promise<boolean> {
    await load();
    if (blockingError) records.reportError({ type: blockingError, label: codec.label });
    return !blockingError;
  }

  async function appendItems(items: Iterable<Item>): Promise<boolean> {
    // An item that is not loaded could be appended a second time.
    if (!(await checkFullyLoaded())) return false;

    let chunk = findChunkWithSpace();
    let chunkItems = [...chunk.items];
    for (const item of items) {
      chunkItems.push(item);
      if (chunkItems.length < chunkSize) continue;
      if (!(await saveChunk(chunk, chunkItems))) return false;
      chunk = findChunkWithSpace();
      chunkItems = [...chunk.items];
    }
    return chunkItems.length === chunk.items.length || saveChunk(chunk, chunkItems);
  }

  /** Rewrites the chunks that hold an affected item, and stops at the first failure. */
  async function editChunks(
    isAffected: (item: Item) => boolean,
    getNextItems: (items: Item[]) => Item[],
  ): Promise<boolean> {
    await load();
    for (const chunk of chunks.filter(({ items }) => items.some(isAffected))) {
      if (!(await saveChunk(chunk, getNextItems(chunk.items)))) return false;
    }
    return true;
  }

  function updateItems(ids: ReadonlySet<string>, changes: Partial<Item>): Promise<boolean> {
    return editChunks(
      (item) => ids.has(item.id),
      (items) => items.map((item) => (ids.has(item.id) ? { ...item, ...changes } : item)),
    );
  }

  function removeItem(id: string): Promise<boolean> {
    return editChunks(
      (item) => item.id === id,
      (items) => removeById(items, id),
    );
  }

  async function clearItems(): Promise<boolean> {
    if (!(await checkFullyLoaded())) return false;
    return editChunks(
      () => true,
      () => [],
    );
  }

  return {
    load,
    getItems: () => chunks.flatMap(({ items }) => items),
    subscribe: (listener) => listeners.push(listener),
    append: (items) => enqueue(appendItems, items),
    update: (ids, changes) => enqueue(updateItems, new Set(ids), changes),
    remove: (id) => enqueue(removeItem, id),
    clear: () => enqueue(clearItems),
  };
}
