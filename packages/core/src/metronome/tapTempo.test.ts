import fc from 'fast-check';
import { expect, it } from 'vitest';
import { appendTap, calculateTapBpm } from './tapTempo.ts';

function tapWithIntervals(intervalsMs) {
  let timeMs = 5000;
  let taps = appendTap([], timeMs);
  for (const intervalMs of intervalsMs) taps = appendTap(taps, (timeMs += intervalMs));
  return calculateTapBpm(taps);
}

it.each([
  ['gives no tempo for one tap', [], null],
  ['averages intervals, not tempi', [400, 600], 120],
  ['uses only the last four intervals', [1000, 500, 500, 500, 500], 120],
  ['clamps to the maximum', [100], 300],
  ['accepts an interval of exactly 2 s', [2000], 30],
  ['resets after a longer interval', [500, 2001], null],
  ['counts the resetting tap as a first tap', [500, 2001, 1000], 60],
  ['resets when the clock runs backwards', [500, -3000], null],
])('%s', (_, intervalsMs, expectedBpm) => {
  expect(tapWithIntervals(intervalsMs)).toBe(expectedBpm);
});

it('recovers any tempo from evenly spaced taps', () => {
  fc.assert(
    fc.property(fc.integer({ min: 30, max: 300 }), fc.integer({ min: 1, max: 9 }), (bpm, count) => {
      expect(tapWithIntervals(Array(count).fill(60_000 / bpm))).toBe(bpm);
    }),
  );
});
