const MIN_AMPLITUDE = 1e-4;
/** Clicks are separated by at least 5 ms of silence. */
const MIN_SILENCE_SECONDS = 0.004;

/** Returns the start time of each click in `samples`, in seconds. */
export function findOnsetTimes(samples: Float32Array, sampleRate: number): number[] {
  const times = [];
  let lastAudibleFrame = -Infinity;
  for (let frame = 0; frame < samples.length; frame++) {
    if (Math.abs(samples[frame] ?? 0) < MIN_AMPLITUDE) continue;
    // A click's first sample is zero, so it starts one frame before it is audible.
    if (frame - lastAudibleFrame > MIN_SILENCE_SECONDS * sampleRate) {
      times.push((frame - 1) / sampleRate);
    }
    lastAudibleFrame = frame;
  }
  return times;
}

/** Returns the time from the first onset to each onset, in whole milliseconds. */
export function getRelativeTimesMs(times: number[]): number[] {
  return times.map((time) => Math.round((time - (times[0] ?? 0)) * 1000));
}

/** Returns the largest distance of onset n from `times[0] + n × intervalSeconds`. */
export function getMaxGridErrorMs(times: number[], intervalSeconds: number): number {
  const errors = times.map((time, index) => time - (times[0] ?? 0) - index * intervalSeconds);
  return errors.reduce((max, error) => Math.max(max, Math.abs(error)), 0) * 1000;
}
