import { measurePeak } from '@test/support/levels.ts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateTune } from './generateTune.ts';

describe('generateTune', () => {
  it('is audible and does not clip for any seed', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const peak = measurePeak(generateTune({ seed, durationSeconds: 3, sampleRate: 8000 }));
        expect(peak).toBeGreaterThan(0.1);
        expect(peak).toBeLessThan(1);
      }),
      { numRuns: 25 },
    );
  });

  it('returns the beginning of a longer tune', () => {
    const longTune = generateTune({ seed: 1, durationSeconds: 10, sampleRate: 8000 });
    const shortTune = generateTune({ seed: 1, durationSeconds: 1, sampleRate: 8000 });
    expect(shortTune).toEqual(longTune.slice(0, 8000));
  });
});
