import { z } from 'zod';

/** Converts the data of one format version to the next. */
export type Migration = (data: unknown) => unknown;

export interface DecodeResult<Value> {
  /** `damaged` and `newerVersion` mean that `value` lacks some or all of the stored text. */
  status: 'valid' | 'damaged' | 'newerVersion';
  value: Value;
}

/** The storage key and the versioned text format of one stored record. */
export interface RecordCodec<Value> {
  key: string;
  /** What users call the record, for use after "your" in a message. */
  label: string;
  defaultValue: Value;
  encode(value: Value): string;
  decode(text: string): DecodeResult<Value>;
}

interface RecordFormat<Data> {
  key: string;
  label: string;
  schema: z.ZodType<Data>;
  /** `migrations[n - 1]` converts version n to n + 1, so appending one raises the version. */
  migrations?: Migration[];
}

type EnvelopeResult<Data> =
  { status: 'valid'; data: Data } | { status: 'damaged' | 'newerVersion' };

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

function getCurrentVersion({ migrations = [] }: RecordFormat<unknown>): number {
  return migrations.length + 1;
}

function encodeEnvelope<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ version: getCurrentVersion(format), data });
}

function decodeEnvelope<Data>(format: RecordFormat<Data>, text: string): EnvelopeResult<Data> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > getCurrentVersion(format)) return { status: 'newerVersion' };

    const pendingMigrations = format.migrations?.slice(version - 1) ?? [];
    const migratedData = pendingMigrations.reduce((current, migrate) => migrate(current), data);
    return { status: 'valid', data: format.schema.parse(migratedData) };
  } catch {
    return { status: 'damaged' };
  }
}

/** Defines a record that holds one value, stored as `{"version":n,"data":…}`. */
export function defineRecord<Value>(
  format: RecordFormat<Value> & { defaultValue: NoInfer<Value> },
): RecordCodec<Value> {
  const { key, label, defaultValue } = format;
  return {
    key,
    label,
    defaultValue,
    encode: (value) => encodeEnvelope(format, value),
    decode(text) {
      const result = decodeEnvelope(format, text);
      return {
        status: result.status,
        value: result.status === 'valid' ? result.data : defaultValue,
      };
    },
  };
}

/**
 * Defines a record that holds a list. `schema` and `migrations` describe one item. Each item is
 * an envelope on its own line, so damage to one item's text leaves the others readable.
 */
export function defineListRecord<Item>(format: RecordFormat<Item>): RecordCodec<Item[]> {
  return {
    key: format.key,
    label: format.label,
    defaultValue: [],
    encode: (items) => items.map((item) => encodeEnvelope(format, item)).join('\n'),
    decode(text) {
      const lines = text.split('\n').filter((line) => line !== '');
      const results = lines.map((line) => decodeEnvelope(format, line));
      const items = results.filter((result) => result.status === 'valid').map(({ data }) => data);

      if (results.some(({ status }) => status === 'newerVersion')) {
        return { status: 'newerVersion', value: items };
      }
      return { status: items.length === lines.length ? 'valid' : 'damaged', value: items };
    },
  };
}
