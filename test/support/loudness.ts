type BiquadCoefficients = [b0: number, b1: number, b2: number, a1: number, a2: number];

/** The two K-weighting stages of ITU-R BS.1770, for 48 kHz. */
const HIGH_SHELF: BiquadCoefficients = [1.535125, -2.691696, 1.198393, -1.690659, 0.732481];
const HIGH_PASS: BiquadCoefficients = [1, -2, 1, -1.99004745, 0.99007225];

function applyBiquad(samples: Float32Array, [b0, b1, b2, a1, a2]: BiquadCoefficients) {
  let delay1 = 0;
  let delay2 = 0;
  return samples.map((input) => {
    const output = b0 * input + delay1;
    delay1 = b1 * input - a1 * output + delay2;
    delay2 = b2 * input - a2 * output;
    return output;
  });
}

/** Returns the K-weighted mean square of 48 kHz `samples`, in decibels. */
export function measureLoudnessDb(samples: Float32Array): number {
  const weighted = applyBiquad(applyBiquad(samples, HIGH_SHELF), HIGH_PASS);
  return 10 * Math.log10(weighted.reduce((sum, sample) => sum + sample ** 2, 0) / weighted.length);
}
