import { createNoise, type LoopContext } from '../dsp/loop.ts';
import type { Signal } from '../dsp/signal.ts';

/** Flat up to the cutoff. A phone's linear resampler would alias what lies above it. */
export function synthesizeWhiteNoise(context: LoopContext): Signal {
  return createNoise(context, 'lowpass', 11_000);
}
