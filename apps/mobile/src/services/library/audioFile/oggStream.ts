import { readTail, type ByteSource } from './byteSource';

/** Two pages of the maximum size, because the last page may be truncated. */
const TAIL_BYTES = 128 * 1024;
/** "OggS" */
const CAPTURE_PATTERN = 0x4f676753;
const GRANULE_POSITION_OFFSET = 6;
const HEADER_BYTES = 27;
const OPUS_GRANULE_RATE = 48000;

function isCompletePage(view: DataView, offset: number): boolean {
  const tableStart = offset + HEADER_BYTES;
  const tableEnd = tableStart + view.getUint8(tableStart - 1);
  let pageEnd = tableEnd;
  for (let index = tableStart; index < Math.min(tableEnd, view.byteLength); index++) {
    pageEnd += view.getUint8(index);
  }
  return pageEnd <= view.byteLength;
}

/** Returns the duration in seconds from the last page. music-metadata would read every page. */
export async function measureOggDuration(source: ByteSource, { codec = '', sampleRate = 0 }) {
  const view = await readTail(source, TAIL_BYTES);
  for (let offset = view.byteLength - HEADER_BYTES; offset >= 0; offset--) {
    if (view.getUint32(offset) !== CAPTURE_PATTERN || !isCompletePage(view, offset)) continue;

    const low = view.getUint32(offset + GRANULE_POSITION_OFFSET, true);
    const high = view.getInt32(offset + GRANULE_POSITION_OFFSET + 4, true);
    // The position is -1 on a page where no packet ends.
    if (high < 0) continue;
    return (high * 2 ** 32 + low) / (codec === 'Opus' ? OPUS_GRANULE_RATE : sampleRate);
  }
  return 0;
}
