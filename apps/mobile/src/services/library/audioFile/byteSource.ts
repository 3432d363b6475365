export interface ByteSource {
  size: number;
  /** The result is shorter than `length` only at the end of the source. Do not modify it. */
  read(position: number, length: number): Promise<Uint8Array>;
}

type ReadRange = (position: number, length: number) => Promise<Uint8Array>;

const MIN_READ_BYTES = 64 * 1024;

async function readFully(readRange: ReadRange, position: number, length: number) {
  const bytes = new Uint8Array(length);
  let offset = 0;
  while (offset < length) {
    const part = await readRange(position + offset, length - offset);
    if (part.length === 0) throw new Error(`Unexpected end of file at ${position + offset}`);
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Buffers `readRange`, because parsers make many small reads and each one is a native call. */
export function createByteSource(size: number, readRange: ReadRange): ByteSource {
  let buffer = new Uint8Array(0);
  let bufferStart = 0;

  return {
    size,
    async read(position, length) {
      const end = Math.min(position + length, size);
      if (end <= position) return new Uint8Array(0);

      if (position < bufferStart || end > bufferStart + buffer.length) {
        const bufferLength = Math.min(Math.max(length, MIN_READ_BYTES), size - position);
        buffer = await readFully(readRange, position, bufferLength);
        bufferStart = position;
      }
      return buffer.subarray(position - bufferStart, end - bufferStart);
    },
  };
}

export async function readView(source: ByteSource, position: number, length: number) {
  const bytes = await source.read(position, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function readTail(source: ByteSource, length: number): Promise<DataView> {
  return readView(source, Math.max(source.size - length, 0), length);
}

export async function readLatin1(source: ByteSource, position: number, length: number) {
  return String.fromCharCode(...(await source.read(position, length)));
}
