import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { concatenateSamples, createResampler } from './resampler.ts';

const OUTPUT_RATE = 8000;
/** The filter starts on silence, so its first outputs are attenuated. */
const SETTLING_SAMPLES = 10;

function createSine(frequencyHz, sampleRate) {
  return Float32Array.from({ length: sampleRate / 10 }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

function getPeakLevel(samples) {
  return Math.max(...samples.subarray(SETTLING_SAMPLES).map(Math.abs));
}

describe('createResampler', () => {
  it('preserves a tone at any input rate and chunk length', () => {
    const expected = createSine(440, OUTPUT_RATE);
    const inputRates = fc.integer({ min: 8000, max: 96_000 });
    fc.assert(
      fc.property(inputRates, fc.integer({ min: 1, max: 3000 }), (inputRate, chunkLength) => {
        const input = createSine(440, inputRate);
        const resample = createResampler(inputRate, OUTPUT_RATE);
        const chunks = Array.from({ length: Math.ceil(input.length / chunkLength) }, (_, index) =>
          resample(input.subarray(index * chunkLength, (index + 1) * chunkLength)),
        );
        const errors = concatenateSamples(chunks).map((sample, index) => sample - expected[index]);

        expect(errors.length).toBeGreaterThan(expected.length - SETTLING_SAMPLES);
        expect(getPeakLevel(errors)).toBeLessThan(0.01);
      }),
      { numRuns: 30 },
    );
  });

  it('removes a tone that the output rate cannot represent', () => {
    const output = createResampler(44_100, OUTPUT_RATE)(createSine(6000, 44_100));
    expect(getPeakLevel(output)).toBeLessThan(0.01);
  });
});
