import { vi } from 'vitest';
import { createMixerEngine } from '@/services/mixer/mixerEngine';
import { createOfflineAudio } from '../support/offlineAudio.ts';

/** Offline audio in which every sound decodes to a constant 0.5, so the output shows the gain. */
export function createConstantAudio(options) {
  const audio = createOfflineAudio(options);
  vi.spyOn(audio.context, 'decodeAudioData').mockImplementation(async () => {
    const { sampleRate } = audio.context;
    const buffer = audio.context.createBuffer(1, sampleRate, sampleRate);
    buffer.copyToChannel(new Float32Array(sampleRate).fill(0.5), 0);
    return buffer;
  });
  return audio;
}

export async function startOfflineMixer(audio, layers, remainingSeconds = null) {
  const decodeAudioData = vi.spyOn(audio.context, 'decodeAudioData');
  async function waitForDecoding() {
    await new Promise(setImmediate);
    // Each finished decode appends the next one to the results.
    for (const { value } of decodeAudioData.mock.results) {
      await value;
      await new Promise(setImmediate);
    }
  }

  const callbacks = { onDecodeError: vi.fn(), onFadeEnded: vi.fn() };
  const engine = createMixerEngine(audio.context, {
    resolveAudioAsset: async (asset) => asset,
    ...callbacks,
  });
  engine.setLayers(layers);
  await waitForDecoding();
  engine.start(remainingSeconds);
  return { engine, waitForDecoding, ...callbacks };
}
