import { encodeWav } from '../audio/encodeWav';

export const SAMPLE_RATE = 22_050;

export function createWavFile(samples: Float32Array): File {
  return new File([encodeWav(samples, SAMPLE_RATE)], 'sample.wav', { type: 'audio/wav' });
}
