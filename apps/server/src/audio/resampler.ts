/** The filter's half-length, in periods of the lower sample rate. */
const ZERO_CROSSING_COUNT = 6;
/** The number of precomputed filters between two input samples. */
const PHASE_COUNT = 64;

/** Returns a Hann-windowed sinc low-pass filter, centred `delay` after tap `radius`. */
function createFilter(radius: number, zeroCrossingInterval: number, delay: number): Float32Array {
  return Float32Array.from({ length: 2 * radius + 1 }, (_, tap) => {
    const angle = (Math.PI * (tap - radius - delay)) / zeroCrossingInterval;
    if (Math.abs(angle) >= Math.PI * ZERO_CROSSING_COUNT) return 0;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    const hann = 0.5 + 0.5 * Math.cos(angle / ZERO_CROSSING_COUNT);
    return (sinc * hann) / zeroCrossingInterval;
  });
}

function applyFilter(filter: Float32Array, input: Float32Array, startIndex: number): number {
  let sum = 0;
  for (let tap = 0; tap < filter.length; tap++) {
    sum += (filter[tap] ?? 0) * (input[startIndex + tap] ?? 0);
  }
  return sum;
}

export function concatenateSamples(chunks: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

export type Resampler = (chunk: Float32Array) => Float32Array;

/** Returns a function that converts consecutive chunks of one signal to `outputRate`. */
export function createResampler(inputRate: number, outputRate: number): Resampler {
  const step = inputRate / outputRate;
  const zeroCrossingInterval = Math.max(step, 1);
  const radius = Math.ceil(ZERO_CROSSING_COUNT * zeroCrossingInterval);
  const filtersByPhase: (Float32Array | undefined)[] = [];

  // The leading zeros centre the first filter on the first sample.
  let input: Float32Array = new Float32Array(radius);
  let position = 0;

  return (chunk) => {
    input = concatenateSamples([input, chunk]);
    const outputLength = Math.ceil((input.length - 2 * radius - position) / step);
    const output = new Float32Array(Math.max(outputLength, 0));

    for (let index = 0; index < output.length; index++, position += step) {
      const startIndex = Math.floor(position);
      const phase = Math.floor((position - startIndex) * PHASE_COUNT);
      filtersByPhase[phase] ??= createFilter(radius, zeroCrossingInterval, phase / PHASE_COUNT);
      output[index] = applyFilter(filtersByPhase[phase], input, startIndex);
    }

    input = input.subarray(Math.floor(position));
    position %= 1;
    return output;
  };
}
