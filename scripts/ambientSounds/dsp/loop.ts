import { measureRms } from '../../../test/support/levels.ts';
import { filterLoop, type FilterType } from './filter.ts';
import type { Random } from './random.ts';
import { addEvent, convertToFrames, readSample, renderSignal, type Signal } from './signal.ts';

/** What a sound is synthesised from. Each signal made here repeats seamlessly after `seconds`. */
export interface LoopContext {
  seconds: number;
  random: Random;
}

export function createSilence({ seconds }: LoopContext): Signal {
  return new Float32Array(convertToFrames(seconds));
}

export function createNoise(
  { seconds, random }: LoopContext,
  filterType: FilterType,
  frequency: number | Signal,
  q?: number,
): Signal {
  return filterLoop(renderSignal(seconds, random.drawNormal), filterType, frequency, q);
}

/** Returns a control signal that passes smoothly through `values`, which are evenly spaced. */
export function interpolateValues({ seconds }: LoopContext, values: Float32Array): Signal {
  return renderSignal(seconds, (time) => {
    const position = (time / seconds) * values.length;
    const index = Math.floor(position);
    const weight = (1 - Math.cos(Math.PI * (position - index))) / 2;
    return readSample(values, index) * (1 - weight) + readSample(values, index + 1) * weight;
  });
}

/** Returns a control signal that moves to a new random value from 0 to 1 at `rateHz`. */
export function createRandomControl(context: LoopContext, rateHz: number): Signal {
  const values = new Float32Array(Math.round(context.seconds * rateHz));
  return interpolateValues(
    context,
    values.map(() => context.random.drawUniform(0, 1)),
  );
}

/**
 * Returns one random time in each interval of 1 / `rateHz`, within the first `jitter` of it. Fully
 * random times would leave a gap or a cluster by which the repetition could be recognised.
 */
export function listEventTimes({ seconds, random }: LoopContext, rateHz: number, jitter = 1) {
  const eventCount = Math.round(seconds * rateHz);
  return Array.from(
    { length: eventCount },
    (_, index) => ((index + random.drawUniform(0, jitter)) * seconds) / eventCount,
  );
}

/** Returns a loop of events at `rateHz`, each with a random gain from `minGain` to 1. */
export function scatterEvents(
  context: LoopContext,
  { rateHz, minGain }: { rateHz: number; minGain: number },
  renderEvent: () => Signal,
): Signal {
  const loop = createSilence(context);
  for (const time of listEventTimes(context, rateHz)) {
    addEvent(loop, renderEvent(), time, context.random.drawLogUniform(minGain, 1));
  }
  return loop;
}

/** Sums the signals, each scaled to its RMS level. */
export function mixSignals(context: LoopContext, parts: [signal: Signal, rms: number][]): Signal {
  const mix = createSilence(context);
  for (const [signal, rms] of parts) addEvent(mix, signal, 0, rms / measureRms(signal));
  return mix;
}
