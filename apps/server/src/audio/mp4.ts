interface Box {
  type: string;
  /** The whole box, as a view of its parent. */
  bytes: Buffer;
  body: Buffer;
}

const CONTAINER_TYPES = ['moov', 'trak', 'edts', 'mdia', 'minf', 'stbl', 'moof', 'traf'];

/** Where each table declares its number of entries, in bytes from the start of the body. */
const ENTRY_COUNT_OFFSETS = new Map(
  Object.entries({ elst: 4, stts: 4, stsc: 4, stsz: 8, stco: 4, co64: 4, trun: 4 }),
);

/** Lists the boxes in file order, each container before its children (ISO/IEC 14496-12). */
function* listBoxes(parent: Buffer): Generator<Box> {
  for (let offset = 0; offset + 16 <= parent.length;) {
    const type = parent.toString('latin1', offset + 4, offset + 8);
    // A size of 0 means the rest of the file, and 1 means that a 64-bit size follows.
    const shortSize = parent.readUInt32BE(offset) || parent.length - offset;
    const size = shortSize === 1 ? Number(parent.readBigUInt64BE(offset + 8)) : shortSize;
    const headerSize = shortSize === 1 ? 16 : 8;
    if (size < headerSize) return;

    const bytes = parent.subarray(offset, offset + size);
    const body = bytes.subarray(headerSize);
    yield { type, bytes, body };
    if (CONTAINER_TYPES.includes(type)) yield* listBoxes(body);
    offset += size;
  }
}

/** The decoder allocates what a table declares, so a damaged count would exhaust its memory. */
function validateEntryCounts(boxes: Box[], fileSize: number): void {
  for (const { type, body } of boxes) {
    const countOffset = ENTRY_COUNT_OFFSETS.get(type);
    if (countOffset !== undefined && body.readUInt32BE(countOffset) > fileSize) {
      throw new Error(`the ${type} table declares more entries than the file has bytes`);
    }
  }
}

function shiftChunkOffsets(movieBox: Buffer, byteCount: number): void {
  for (const { type, body } of listBoxes(movieBox)) {
    if (type !== 'stco' && type !== 'co64') continue;
    const entrySize = type === 'stco' ? 4 : 8;
    // The file is under 2 GiB, so only an entry's last four bytes change.
    for (let offset = 8 + entrySize - 4; offset + 4 <= body.length; offset += entrySize) {
      body.writeUInt32BE(body.readUInt32BE(offset) + byteCount, offset);
    }
  }
}

/**
 * Returns the bytes to decode before `file` so that it decodes incrementally, or null if it does
 * already. Recorders write the index (`moov`) after the audio (`mdat`), and the decoder would then
 * return all of the audio in one piece, before its duration could be checked.
 */
export function createMp4Prefix(file: Buffer): Buffer | null {
  const boxes = [...listBoxes(file)];
  validateEntryCounts(boxes, file.length);

  const firstMovieBox = boxes.find(({ type }) => type === 'moov');
  const firstMediaBox = boxes.find(({ type }) => type === 'mdat');
  if (!firstMovieBox || !firstMediaBox) throw new Error('the MP4 file is incomplete');
  if (boxes.indexOf(firstMovieBox) < boxes.indexOf(firstMediaBox)) return null;

  const prefix = Buffer.from(firstMovieBox.bytes);
  shiftChunkOffsets(prefix, prefix.length);
  return prefix;
}
