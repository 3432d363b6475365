import { readLatin1, readView, type ByteSource } from './byteSource';
import { FRAME_HEADER_BYTES, MAX_FRAME_BYTES, parseMpegFrame, type MpegFrame } from './mpegFrame';

export interface LocatedFrame extends MpegFrame {
  position: number;
}

/** Other data can resemble a frame header, but not this many in a row. */
const MIN_FRAME_RUN = 4;
const SEARCH_BLOCK_BYTES = 32 * 1024;
const MAX_SEARCH_BYTES = 1024 * 1024;
const SCAN_BLOCK_BYTES = 256 * 1024;

const MAX_XING_ID_END = 42;
const XING_HEADER_BYTES = 144;
/** Frame count, byte count, seek table and quality. The offsets below assume all four. */
const ALL_XING_FIELDS = 0b1111;
const MAX_TRAILING_TAG_BYTES = 1024;

function startsFrameRun(view: DataView, offset: number, sampleRate: number): boolean {
  let frameOffset = offset;
  for (let frameCount = 0; frameCount < MIN_FRAME_RUN; frameCount++) {
    const frame = parseMpegFrame(view, frameOffset);
    if (frame?.sampleRate !== sampleRate) return false;
    frameOffset += frame.length;
  }
  return true;
}

/** Finds the first frame at or after `start`, skipping padding, tags and damage. */
export async function findMpegFrame(source: ByteSource, start: number) {
  const end = Math.min(start + MAX_SEARCH_BYTES, source.size);
  const viewLength = SEARCH_BLOCK_BYTES + MIN_FRAME_RUN * MAX_FRAME_BYTES;
  for (let blockStart = start; blockStart < end; blockStart += SEARCH_BLOCK_BYTES) {
    const view = await readView(source, blockStart, viewLength);
    for (let offset = 0; offset < Math.min(SEARCH_BLOCK_BYTES, view.byteLength); offset++) {
      const frame = parseMpegFrame(view, offset);
      if (frame && startsFrameRun(view, offset, frame.sampleRate)) {
        return { ...frame, position: blockStart + offset };
      }
    }
  }
  return null;
}

/** Sums the frames that follow each other from `start`. */
async function measureFrameRun(source: ByteSource, start: number) {
  let seconds = 0;
  let end = start;
  while (end + FRAME_HEADER_BYTES <= source.size) {
    const blockStart = end;
    const view = await readView(source, blockStart, SCAN_BLOCK_BYTES);
    while (end + FRAME_HEADER_BYTES <= blockStart + view.byteLength) {
      const frame = parseMpegFrame(view, end - blockStart);
      if (!frame) return { seconds, end };
      seconds += frame.sampleCount / frame.sampleRate;
      end += frame.length;
    }
  }
  return { seconds, end };
}

/** Reads the summary that most MP3 encoders write into a silent first frame. */
async function readXingHeader(source: ByteSource, frame: LocatedFrame) {
  const offset = (await readLatin1(source, frame.position, MAX_XING_ID_END)).search(/Xing|Info/);
  if (offset < 0) return null;

  const view = await readView(source, frame.position + offset, XING_HEADER_BYTES);
  if (view.byteLength < XING_HEADER_BYTES || view.getUint32(4) !== ALL_XING_FIELDS) return null;

  const delaySamples = view.getUint16(141) >> 4;
  const paddingSamples = view.getUint16(142) & 0xfff;
  const sampleCount = view.getUint32(8) * frame.sampleCount - delaySamples - paddingSamples;
  return {
    seconds: sampleCount / frame.sampleRate,
    delaySeconds: (frame.sampleCount + delaySamples) / frame.sampleRate,
    trailingBytes: source.size - frame.position - view.getUint32(12),
  };
}

/**
 * Returns the duration in seconds. Frames are counted unless a Xing header agrees with the file's
 * size, because a variable bitrate, a truncated file and joined files all defeat an estimate.
 */
export async function measureMpegDuration(source: ByteSource, firstFrame: LocatedFrame) {
  const xing = await readXingHeader(source, firstFrame);
  if (xing && Math.abs(xing.trailingBytes) <= MAX_TRAILING_TAG_BYTES) return xing.seconds;

  let seconds = 0;
  let frame: LocatedFrame | null = firstFrame;
  while (frame) {
    const run = await measureFrameRun(source, frame.position);
    seconds += run.seconds;
    frame = await findMpegFrame(source, run.end);
  }
  return seconds - (xing?.delaySeconds ?? 0);
}
