import {
  BEAT_UNITS,
  CLICK_SOUNDS,
  COUNT_IN_BAR_COUNTS,
  SUBDIVISIONS,
} from '@tactwell/core/metronome';
import fc from 'fast-check';

export const SAMPLE_RATES = [44_100, 48_000];

export const patternFieldArbitraries = {
  bpm: fc.integer({ min: 30, max: 300 }),
  beatsPerBar: fc.integer({ min: 1, max: 12 }),
  beatUnit: fc.constantFrom(...BEAT_UNITS),
  subdivision: fc.constantFrom(...SUBDIVISIONS),
  clickSound: fc.constantFrom(...CLICK_SOUNDS),
};

export const settingsArbitrary = fc.record({
  ...patternFieldArbitraries,
  countInBars: fc.constantFrom(...COUNT_IN_BAR_COUNTS),
  volume: fc.constant(1),
});

export const sampleRateArbitrary = fc.constantFrom(...SAMPLE_RATES);
