export const SAMPLE_RATE = 32_000;

export type Signal = Float32Array;

export function convertToFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

/** Calls `getSample` for each frame in order, with its time in seconds. */
export function renderSignal(seconds: number, getSample: (time: number) => number): Signal {
  return new Float32Array(convertToFrames(seconds)).map((_, frame) =>
    getSample(frame / SAMPLE_RATE),
  );
}

/** Reads `signal` as a loop, so `frame` may lie in the previous repetition or any later one. */
export function readSample(signal: Signal, frame: number): number {
  return signal[(frame + signal.length) % signal.length] ?? 0;
}

/** Adds `event` to `loop` in place. What passes the end continues at the start. */
export function addEvent(loop: Signal, event: Signal, startTime: number, gain = 1): void {
  const startFrame = convertToFrames(startTime);
  event.forEach((sample, offset) => {
    const frame = (startFrame + offset) % loop.length;
    loop[frame] = readSample(loop, frame) + sample * gain;
  });
}

/** Multiplies each sample by the gain that `getGain` gives for the same frame of `control`. */
export function modulateGain(
  signal: Signal,
  control: Signal,
  getGain: (value: number) => number,
): Signal {
  return signal.map((sample, frame) => sample * getGain(readSample(control, frame)));
}

/** Returns a function that advances one frame at `frequency` and returns the phase in cycles. */
export function createPhasor(): (frequency: number) => number {
  let phase = 0;
  return (frequency) => (phase = (phase + frequency / SAMPLE_RATE) % 1);
}

export function getSine(cycles: number): number {
  return Math.sin(2 * Math.PI * cycles);
}

/** Rises from 0 to 1 and falls back as `progress` goes from 0 to 1. */
export function getSineWindow(progress: number): number {
  return Math.sin(Math.PI * progress);
}
