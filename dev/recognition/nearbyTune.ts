import { SAMPLE_DURATION_MS } from '@tactwell/core/recognition';
import { createStore } from 'zustand/vanilla';
import { DEMO_TRACK_DURATION_SECONDS } from '../tunes/demoTracks';
import { generateTune } from '../tunes/generateTune';
import { createWavFile, SAMPLE_RATE } from './wavFile';

interface NearbyTune {
  seed: number;
  samples: Float32Array;
  objectUrl: string;
  startTimeMs: number;
}

export const nearbyState = createStore<{ tune: NearbyTune | null }>(() => ({ tune: null }));

export function stopNearbyTune(): void {
  const { tune } = nearbyState.getState();
  if (tune) URL.revokeObjectURL(tune.objectUrl);
  nearbyState.setState({ tune: null });
}

export function playNearbyTune(seed: number): void {
  stopNearbyTune();
  const durationSeconds = DEMO_TRACK_DURATION_SECONDS;
  const samples = generateTune({ seed, durationSeconds, sampleRate: SAMPLE_RATE });
  const objectUrl = URL.createObjectURL(createWavFile(samples));
  nearbyState.setState({ tune: { seed, samples, objectUrl, startTimeMs: performance.now() } });
}

/** Returns the last sample's length of the looping `tune`, with silence before it began. */
export function getRecentSamples({ samples, startTimeMs }: NearbyTune): Float32Array {
  const convertToFrames = (durationMs: number) => Math.round((durationMs * SAMPLE_RATE) / 1000);
  const length = convertToFrames(SAMPLE_DURATION_MS);
  const firstFrame = convertToFrames(performance.now() - startTimeMs) - length;
  return Float32Array.from(
    { length },
    (_, index) => samples[(firstFrame + index) % samples.length] ?? 0,
  );
}
