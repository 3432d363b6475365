/** A frame of an MP3, MP2 or raw AAC (ADTS) stream. */
export interface MpegFrame {
  /** In bytes, including the header. */
  length: number;
  sampleCount: number;
  sampleRate: number;
}

export const MAX_FRAME_BYTES = 8192;
export const FRAME_HEADER_BYTES = 7;

const MPEG1_VERSION = 3;
const LAYER_3 = 1;
const LAYER_2 = 2;

/** Indexed by the version field: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
const MPEG1_LAYER_3_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG1_LAYER_2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const ADTS_SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

/** Returns `bitCount` bits of the 32-bit `word`, starting `bitOffset` from its highest bit. */
function getBits(word: number, bitOffset: number, bitCount: number): number {
  return (word << bitOffset) >>> (32 - bitCount);
}

function parseAudioLayerFrame(header: number): MpegFrame | null {
  const version = getBits(header, 11, 2);
  const layer = getBits(header, 13, 2);
  const mpeg1Kbps = layer === LAYER_3 ? MPEG1_LAYER_3_KBPS : MPEG1_LAYER_2_KBPS;
  const kbps = (version === MPEG1_VERSION ? mpeg1Kbps : MPEG2_KBPS)[getBits(header, 16, 4)];
  const sampleRate = SAMPLE_RATES[version]?.[getBits(header, 20, 2)];
  if (!kbps || !sampleRate || (layer !== LAYER_3 && layer !== LAYER_2)) return null;

  const sampleCount = layer === LAYER_3 && version !== MPEG1_VERSION ? 576 : 1152;
  const paddingBytes = getBits(header, 22, 1);
  const length = Math.floor((sampleCount * kbps * 1000) / (8 * sampleRate)) + paddingBytes;
  return { length, sampleCount, sampleRate };
}

/** `headerEnd` holds bytes 3 to 6 of the header. */
function parseAdtsFrame(header: number, headerEnd: number): MpegFrame | null {
  const sampleRate = ADTS_SAMPLE_RATES[getBits(header, 18, 4)];
  const length = getBits(headerEnd, 6, 13);
  if (!sampleRate || length < FRAME_HEADER_BYTES) return null;

  const blockCount = getBits(headerEnd, 30, 2) + 1;
  return { length, sampleCount: 1024 * blockCount, sampleRate };
}

/** Returns the frame whose header is at `offset`, or null if there is none. */
export function parseMpegFrame(view: DataView, offset: number): MpegFrame | null {
  if (offset + FRAME_HEADER_BYTES > view.byteLength) return null;

  const header = view.getUint32(offset);
  if (getBits(header, 0, 11) !== 0x7ff) return null;

  const isAdts = getBits(header, 11, 1) === 1 && getBits(header, 13, 2) === 0;
  return isAdts ? parseAdtsFrame(header, view.getUint32(offset + 3)) : parseAudioLayerFrame(header);
}
