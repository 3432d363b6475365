import { createFilter } from './filter.ts';
import type { Random } from './random.ts';
import { createPhasor, getSine, renderSignal, type Signal } from './signal.ts';

/** An exponential decay falls by 60 dB in this many time constants. */
const TIME_CONSTANT_COUNT = 7;

function renderDecay(decaySeconds: number, getSample: (time: number) => number): Signal {
  return renderSignal(
    TIME_CONSTANT_COUNT * decaySeconds,
    (time) => getSample(time) * Math.exp(-time / decaySeconds),
  );
}

/** A struck resonator. `pitchRise` is the relative rise per time constant, as in a bubble. */
export function renderDampedSine(frequency: number, decaySeconds: number, pitchRise = 0): Signal {
  const advancePhase = createPhasor();
  return renderDecay(decaySeconds, (time) =>
    getSine(advancePhase(frequency * (1 + (pitchRise * time) / decaySeconds))),
  );
}

export function renderNoiseBurst(
  random: Random,
  frequency: number,
  decaySeconds: number,
  q: number,
): Signal {
  const filterSample = createFilter('bandpass', q);
  return renderDecay(decaySeconds, () => filterSample(random.drawNormal(), frequency));
}
