import { OfflineAudioContext } from 'node-web-audio-api';

/** getChannelData() is a view of native memory that is freed with `buffer`, so this copies. */
export function copySamples(buffer: AudioBuffer): Float32Array {
  const samples = new Float32Array(buffer.length);
  buffer.copyFromChannel(samples, 0);
  return samples;
}

/** Decodes a mono file and resamples it by linear interpolation, as the phone's decoder does. */
export async function decodeWav(bytes: Uint8Array, sampleRate: number): Promise<Float32Array> {
  const context = new OfflineAudioContext(1, 1, sampleRate);
  return copySamples(await context.decodeAudioData(new Uint8Array(bytes).buffer));
}
