import type { Recorder, Recording } from '@/services/recognition/Recorder';
import { recordMicrophone } from './browserMicrophone';
import { getRecentSamples, nearbyState } from './nearbyTune';
import { createWavFile } from './wavFile';

/** Records the nearby tune if one is playing, which needs no audio device, or else the microphone. */
function createRecording(): Recording {
  const { tune: initialTune } = nearbyState.getState();
  let stopMicrophone: (() => Promise<Float32Array>) | undefined;

  return {
    async start() {
      if (!initialTune) stopMicrophone = await recordMicrophone();
    },

    async stop() {
      const microphoneSamples = await stopMicrophone?.();
      const tune = nearbyState.getState().tune ?? initialTune;
      const samples = tune ? getRecentSamples(tune) : microphoneSamples;
      if (!samples) throw new Error('stop() was called before start() resolved');

      const audio = createWavFile(samples);
      return { audio, byteCount: audio.size };
    },

    delete: () => Promise.resolve(),
  };
}

/** Samples stay in memory, so there is nothing to delete. */
export const browserRecorder: Recorder = {
  createRecording,
  deleteAllRecordings: () => Promise.resolve(),
};
