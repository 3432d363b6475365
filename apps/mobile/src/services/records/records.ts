import type { DecodeResult, RecordCodec } from '@tactwell/core/records';
import pLimit from 'p-limit';
import { logFailure } from '../logging';
import type { KeyValueStorage } from './KeyValueStorage';

export interface LoadResult<Value> {
  status: DecodeResult<Value>['status'] | 'readFailed';
  value: Value;
}

export interface RecordError {
  type: 'damaged' | 'newerVersion' | 'readFailed' | 'writeFailed';
  label: string;
}

/** One stored record. No method rejects: failures go to the `onError` of `createRecords`. */
export interface StoredRecord<Value> {
  /** Reads the record once. Whatever cannot be read is replaced by the default. */
  load(): Promise<LoadResult<Value>>;
  /** Resolves with whether `value` was written. */
  save(value: Value): Promise<boolean>;
  /** Atomically replaces the stored value. `value` in the result is what storage now holds. */
  update(getNextValue: (stored: Value) => Value): Promise<{ isSaved: boolean; value: Value }>;
}

export interface Records {
  /** Call once for each key, because the returned object orders that key's writes. */
  open<Value>(codec: RecordCodec<Value>): StoredRecord<Value>;
  /** Resolves with every stored key, or with null if they cannot be read. */
  listKeys(): Promise<string[] | null>;
  reportError(error: RecordError): void;
}

interface RecordsOptions {
  storage: KeyValueStorage;
  createId: () => string;
  onError: (error: RecordError) => void;
}

export function createRecords(options: RecordsOptions): Records {
  return {
    open: (codec) => openRecord(codec, options),
    listKeys: () =>
      options.storage.getAllKeys().catch((error: unknown) => {
        logFailure('list record keys', error);
        return null;
      }),
    reportError: options.onError,
  };
}

function openRecord<Value>(
  codec: RecordCodec<Value>,
  { storage, createId, onError }: RecordsOptions,
): StoredRecord<Value> {
  const { key, label } = codec;
  const enqueue = pLimit(1);
  let cached: LoadResult<Value> | undefined;
  let damagedText: string | null = null;

  async function writeValue(value: Value): Promise<boolean> {
    try {
      if (damagedText !== null) {
        await storage.setItem(`damaged/${key}/${createId()}`, damagedText);
        damagedText = null;
      }
      await storage.setItem(key, codec.encode(value));
      return true;
    } catch (error) {
      logFailure(`write record "${key}"`, error);
      return false;
    }
  }

  async function readValue(): Promise<LoadResult<Value>> {
    try {
      const text = await storage.getItem(key);
      if (text === null) return { status: 'valid', value: codec.defaultValue };

      const result = codec.decode(text);
      if (result.status === 'damaged') {
        damagedText = text;
        await writeValue(result.value);
      }
      return result;
    } catch (error) {
      logFailure(`read record "${key}"`, error);
      return { status: 'readFailed', value: codec.defaultValue };
    }
  }

  async function loadOnce(): Promise<LoadResult<Value>> {
    if (!cached) {
      cached = await readValue();
      if (cached.status !== 'valid') onError({ type: cached.status, label });
    }
    return cached;
  }

  async function updateValue(getNextValue: (stored: Value) => Value) {
    const { status, value } = await loadOnce();
    // These records may be intact, so they stay in place for a launch that can read them.
    if (status === 'newerVersion' || status === 'readFailed') {
      onError({ type: status, label });
      return { isSaved: false, value };
    }

    const nextValue = getNextValue(value);
    if (nextValue !== value && !(await writeValue(nextValue))) {
      onError({ type: 'writeFailed', label });
      return { isSaved: false, value };
    }
    cached = { status, value: nextValue };
    return { isSaved: true, value: nextValue };
  }

  return {
    load: () => enqueue(loadOnce),
    update: (getNextValue) => enqueue(updateValue, getNextValue),
    async save(value) {
      const { isSaved } = await enqueue(updateValue, () => value);
      return isSaved;
    },
  };
}
