import { readTail, readView, type ByteSource } from './byteSource';

/** Enough for several frames of 24-bit stereo. */
const TAIL_BYTES = 128 * 1024;
const STREAMINFO_BLOCK_SIZE_OFFSET = 10;
const FIXED_BLOCK_SYNC_CODE = 0xfff8;
const FRAME_NUMBER_OFFSET = 4;
const MAX_HEADER_BYTES = 16;

/** Frame numbers have the same variable-length encoding as UTF-8 code points. */
function readFrameNumber(view: DataView, offset: number): number {
  const firstByte = view.getUint8(offset);
  const leadingOneCount = Math.clz32(~(firstByte << 24));
  let frameNumber = firstByte & (0x7f >> leadingOneCount);
  for (let index = 1; index < leadingOneCount; index++) {
    frameNumber = frameNumber * 64 + (view.getUint8(offset + index) & 0x3f);
  }
  return frameNumber;
}

/** Audio data can resemble a header, so a header counts only if its predecessor was found too. */
function findLastFrameNumber(view: DataView): number | undefined {
  const formatByFrameNumber = new Map<number, number>();
  let lastFrameNumber;
  for (let offset = 0; offset + MAX_HEADER_BYTES <= view.byteLength; offset++) {
    if (view.getUint16(offset) !== FIXED_BLOCK_SYNC_CODE) continue;

    const format = view.getUint8(offset + 2);
    const frameNumber = readFrameNumber(view, offset + FRAME_NUMBER_OFFSET);
    if (formatByFrameNumber.get(frameNumber - 1) === format) lastFrameNumber = frameNumber;
    formatByFrameNumber.set(frameNumber, format);
  }
  return lastFrameNumber;
}

/**
 * Returns the duration in seconds of the stream at `start`. The declared `duration` is too long in
 * a truncated file, and absent if the encoder could not seek back to write it.
 */
export async function measureFlacDuration(
  source: ByteSource,
  start: number,
  { duration = 0, sampleRate = 0 },
): Promise<number> {
  const header = await readView(source, start + STREAMINFO_BLOCK_SIZE_OFFSET, 2);
  const frameSeconds = header.getUint16(0) / sampleRate;
  const lastFrameNumber = findLastFrameNumber(await readTail(source, TAIL_BYTES));
  if (lastFrameNumber === undefined) return duration;

  // The stream's final frame is shorter than the rest, so half a frame is the best estimate of it.
  if (duration === 0) return (lastFrameNumber + 1.5) * frameSeconds;

  // The search can miss an intact file's last two frames, if they are short.
  const isIntact = duration <= (lastFrameNumber + 3) * frameSeconds;
  return isIntact ? duration : lastFrameNumber * frameSeconds;
}
