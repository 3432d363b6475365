import { Readable } from 'node:stream';
import { decodeChunked } from '@audio/decode';
import getAudioType from 'audio-type';
import { getErrorMessage } from '../errors.ts';
import { AudioTooLongError, UnreadableAudioError } from './audioErrors.ts';
import { createMp4Prefix } from './mp4.ts';
import { concatenateSamples, createResampler, type Resampler } from './resampler.ts';

const AUDIO_FORMATS = ['mp3', 'm4a', 'wav', 'flac', 'oga', 'opus'] as const;
const CHUNK_BYTES = 16_384;
const MIN_SAMPLE_RATE = 4000;
const MAX_SAMPLE_RATE = 384_000;

type AudioFormat = (typeof AUDIO_FORMATS)[number];

export interface DecodeOptions {
  outputSampleRate: number;
  maxDurationSeconds: number;
  /** The format to assume if the first bytes identify none. */
  defaultFormat?: AudioFormat;
}

function* splitIntoChunks(file: Buffer, format: AudioFormat): Generator<Uint8Array> {
  const prefix = format === 'm4a' ? createMp4Prefix(file) : null;
  // Each chunk is copied, because decoders expect `slice` to copy and a Buffer's does not.
  if (prefix) yield new Uint8Array(prefix);
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    yield new Uint8Array(file.subarray(offset, offset + CHUNK_BYTES));
  }
}

function mixToMono(channels: Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0]?.length ?? 0);
  const gain = 1 / channels.length;
  for (const channel of channels) {
    for (let index = 0; index < mono.length; index++) {
      mono[index] = (mono[index] ?? 0) + gain * (channel[index] ?? 0);
    }
  }
  return mono;
}

async function decodeFormat(file: Buffer, format: AudioFormat, options: DecodeOptions) {
  const outputChunks = [];
  let resample: Resampler | undefined;
  let sampleCount = 0;

  const encodedChunks = Readable.from(splitIntoChunks(file, format));
  for await (const { channelData, sampleRate } of decodeChunked(encodedChunks, format)) {
    if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
      throw new Error(`its sample rate is ${sampleRate} Hz`);
    }
    const mono = mixToMono(channelData);
    sampleCount += mono.length;
    // Rounded, because encoders pad a file of exactly the limit.
    if (Math.round(sampleCount / sampleRate) > options.maxDurationSeconds) {
      throw new AudioTooLongError(options.maxDurationSeconds);
    }
    resample ??= createResampler(sampleRate, options.outputSampleRate);
    outputChunks.push(resample(mono));
  }

  if (sampleCount === 0) throw new Error('it holds no samples');
  return concatenateSamples(outputChunks);
}

/**
 * Decodes an audio file to mono samples. It works in chunks, so the audio is never in memory at
 * its original rate, and decoding stops as soon as it passes `maxDurationSeconds`.
 */
export async function decodeAudio(file: Uint8Array, options: DecodeOptions): Promise<Float32Array> {
  // getAudioType reads from the start of the underlying ArrayBuffer.
  const bytes = file.byteOffset === 0 ? file : new Uint8Array(file);
  const audioType = getAudioType(bytes) ?? options.defaultFormat;
  const format = AUDIO_FORMATS.find((name) => name === audioType);
  if (!format) {
    throw new UnreadableAudioError('The file is not MP3, M4A, WAV, FLAC, Ogg Vorbis or Opus audio');
  }

  try {
    return await decodeFormat(Buffer.from(bytes.buffer, 0, bytes.length), format, options);
  } catch (cause) {
    if (cause instanceof AudioTooLongError) throw cause;
    throw new UnreadableAudioError(`The audio cannot be decoded: ${getErrorMessage(cause)}`);
  }
}
