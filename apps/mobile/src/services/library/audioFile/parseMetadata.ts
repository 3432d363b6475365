import type { IAudioMetadata } from 'music-metadata';
import { readLatin1, type ByteSource } from './byteSource';
import { findMpegFrame } from './mpegStream';

const ID3_HEADER_BYTES = 10;
const ID3_SIZE_OFFSET = 6;

/** Returns the position after any leading ID3v2 tags, or 0 if they claim the whole file. */
export async function findStreamStart(source: ByteSource): Promise<number> {
  let position = 0;
  while ((await readLatin1(source, position, 3)) === 'ID3') {
    const sizeBytes = await source.read(position + ID3_SIZE_OFFSET, 4);
    position += ID3_HEADER_BYTES + sizeBytes.reduce((size, byte) => size * 128 + byte, 0);
  }
  return position < source.size ? position : 0;
}

/** An empty `mimeType` makes music-metadata detect the format. */
async function parseAs(mimeType: string, source: ByteSource, start = 0): Promise<IAudioMetadata> {
  // Loaded on first use, to keep it out of the app's launch.
  const { parseBlob } = await import('music-metadata');
  const blob = {
    type: mimeType,
    size: source.size - start,
    slice: (sliceStart: number, sliceEnd: number) => ({
      async arrayBuffer() {
        const bytes = await source.read(start + sliceStart, sliceEnd - sliceStart);
        return bytes.slice().buffer;
      },
    }),
  };
  // parseBlob uses only these members of a Blob.
  return parseBlob(blob as unknown as Blob);
}

/** Parses by content alone, because file names and reported types are often wrong. */
export async function parseMetadata(source: ByteSource, streamStart: number) {
  // music-metadata mistakes FLAC after a long ID3 tag for MP3, and rejects some MP4 brands.
  const signature = await readLatin1(source, streamStart, 8);
  if (signature.startsWith('fLaC')) return parseAs('audio/flac', source);
  if (signature.endsWith('ftyp')) return parseAs('audio/mp4', source);

  try {
    return await parseAs('', source);
  } catch (error) {
    // An MP3 still plays after leading padding or a damaged tag.
    const frame = await findMpegFrame(source, streamStart);
    if (!frame) throw error;
    return parseAs('audio/mpeg', source).catch(() => parseAs('audio/mpeg', source, frame.position));
  }
}
