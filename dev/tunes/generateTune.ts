import { composeTune, type Note } from './composeTune.ts';

export interface TuneOptions {
  /** An integer that selects the piece. */
  seed: number;
  durationSeconds: number;
  sampleRate: number;
}

const ATTACK_SECONDS = 0.005;

function addNote(samples: Float32Array, sampleRate: number, note: Note): void {
  const startIndex = Math.round(note.startSeconds * sampleRate);
  const noteLength = Math.round(note.durationSeconds * sampleRate);
  const attackLength = ATTACK_SECONDS * sampleRate;
  const output = samples.subarray(startIndex, startIndex + noteLength);

  note.harmonicAmplitudes.forEach((amplitude, harmonicIndex) => {
    const radiansPerSample = (2 * Math.PI * note.frequencyHz * (harmonicIndex + 1)) / sampleRate;
    if (radiansPerSample >= Math.PI) return;

    // sin((n + 1)w) = 2 cos(w) sin(nw) - sin((n - 1)w), which avoids a Math.sin call per sample.
    const coefficient = 2 * Math.cos(radiansPerSample);
    let previous = -amplitude * Math.sin(radiansPerSample);
    let current = 0;
    for (let index = 0; index < output.length; index++) {
      const decay = 1 - index / noteLength;
      const attack = index < attackLength ? index / attackLength : 1;
      output[index] = (output[index] ?? 0) + current * attack * decay * decay;
      const next = coefficient * current - previous;
      previous = current;
      current = next;
    }
  });
}

/**
 * Returns a piece of music as mono samples from -1 to 1. A seed gives the same piece at every
 * sample rate, and a shorter duration gives the beginning of a longer one.
 */
export function generateTune({ seed, durationSeconds, sampleRate }: TuneOptions) {
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  for (const note of composeTune(seed, durationSeconds)) addNote(samples, sampleRate, note);
  return samples;
}
