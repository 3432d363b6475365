import { readSample, SAMPLE_RATE, type Signal } from './signal.ts';

export type FilterType = 'lowpass' | 'bandpass' | 'highpass';

const WARM_UP_FRAMES = SAMPLE_RATE;

/** Returns a two-pole state-variable filter, which stays stable while its frequency changes. */
export function createFilter(type: FilterType, q = Math.SQRT1_2) {
  let bandState = 0;
  let lowState = 0;

  return function filterSample(sample: number, frequency: number): number {
    const gain = Math.tan((Math.PI * frequency) / SAMPLE_RATE);
    const feedback = gain + 1 / q;
    const high = (sample - feedback * bandState - lowState) / (1 + gain * feedback);
    const band = gain * high + bandState;
    const low = gain * band + lowState;
    bandState = gain * high + band;
    lowState = gain * band + low;

    if (type === 'bandpass') return band / q;
    return type === 'lowpass' ? low : high;
  };
}

/** Filters a loop without a seam, by running the filter over the loop's end first. */
export function filterLoop(
  loop: Signal,
  type: FilterType,
  frequency: number | Signal,
  q?: number,
): Signal {
  const filterSample = createFilter(type, q);
  const filterFrame = (frame: number) =>
    filterSample(
      readSample(loop, frame),
      typeof frequency === 'number' ? frequency : readSample(frequency, frame),
    );

  for (let frame = -WARM_UP_FRAMES; frame < 0; frame++) filterFrame(frame);
  return loop.map((_, frame) => filterFrame(frame));
}
