export function measureRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

export function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the change from each sample to the next, in which a click stands out. */
export function getSampleSteps(samples: Float32Array): Float32Array {
  return samples.subarray(1).map((sample, index) => sample - (samples[index] ?? 0));
}
