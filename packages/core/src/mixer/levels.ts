import { MAX_CLICK_AMPLITUDE } from '../metronome/index.ts';
import type { Layer } from './layers.ts';
import type { SoundId } from './sounds.ts';

/** The part of full scale that the metronome leaves free. */
export const MAX_MIX_AMPLITUDE = 1 - MAX_CLICK_AMPLITUDE;

/** No sample of a bundled sound exceeds this amplitude. */
export const MAX_SOUND_AMPLITUDE = 0.85;

/** Odd, so that the curve has a point at zero and silence stays exact. */
const LIMITER_CURVE_LENGTH = 513;

/** Passes `sample` unchanged up to `threshold`, and compresses it towards `ceiling` above that. */
export function applySoftClip(sample: number, threshold: number, ceiling: number): number {
  const excess = Math.abs(sample) - threshold;
  if (excess <= 0) return sample;
  const kneeWidth = ceiling - threshold;
  return Math.sign(sample) * (threshold + kneeWidth * Math.tanh(excess / kneeWidth));
}

/**
 * Gains are proportional to volumes, and scaled down together when the mix would be louder than
 * one sound at full volume. Fixed headroom for eight layers would make a single layer 9 dB quieter.
 */
export function calculateLayerGains(layers: readonly Layer[]): Map<SoundId, number> {
  // The sounds are uncorrelated, so their powers add.
  const totalVolume = Math.hypot(...layers.map(({ volume }) => volume));
  const scale = MAX_MIX_AMPLITUDE / Math.max(totalVolume, 1);
  return new Map(layers.map(({ soundId, volume }) => [soundId, volume * scale]));
}

/** Returns a wave shaper curve that limits coinciding peaks and leaves a single layer unchanged. */
export function createLimiterCurve(): Float32Array<ArrayBuffer> {
  return Float32Array.from({ length: LIMITER_CURVE_LENGTH }, (_, index) => {
    const input = (2 * index) / (LIMITER_CURVE_LENGTH - 1) - 1;
    return applySoftClip(input, MAX_SOUND_AMPLITUDE * MAX_MIX_AMPLITUDE, MAX_MIX_AMPLITUDE);
  });
}
