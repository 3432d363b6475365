import type { ClickSound } from './settings.ts';

/** Shorter than the minimum click spacing of 50 ms, so silence precedes every beat. */
const CLICK_DURATION_SECONDS = 0.045;

/** No click exceeds this amplitude. The rest of full scale is headroom for the mixer. */
export const MAX_CLICK_AMPLITUDE = 0.6;

const FADE_OUT_SECONDS = 0.008;

const VOICES = {
  downbeat: { pitchRatio: 1.5, gain: 1 },
  groupAccent: { pitchRatio: 1.19, gain: 0.87 },
  beat: { pitchRatio: 1, gain: 0.74 },
  subdivision: { pitchRatio: 0.89, gain: 0.4 },
  countInDownbeat: { pitchRatio: 2.25, gain: 1 },
  countInBeat: { pitchRatio: 2, gain: 0.74 },
};

export type ClickVoice = keyof typeof VOICES;

type SinePartial = readonly [frequencyHz: number, amplitude: number, decayMs: number];

interface Timbre {
  partials: SinePartial[];
  attackSeconds: number;
  /** Input gain of the soft clipper, which gives a short sound more energy at the same peak. */
  drive: number;
  /** Peak relative to MAX_CLICK_AMPLITUDE, set so that all timbres have equal K-weighted loudness. */
  gain: number;
}

// The energy lies between 0.7 and 6 kHz, where a phone speaker is efficient.
const TIMBRES: Record<ClickSound, Timbre> = {
  // A struck block: one cavity resonance and inharmonic modes that decay faster.
  wood: {
    partials: [
      [1080, 1, 10],
      [1710, 0.35, 4],
      [2780, 0.45, 3],
      [4490, 0.3, 1.2],
    ],
    attackSeconds: 0.0001,
    drive: 1.1,
    gain: 1,
  },
  // A sustained electronic tone.
  beep: {
    partials: [
      [1320, 1, Infinity],
      [3960, 0.08, Infinity],
    ],
    attackSeconds: 0.001,
    drive: 0.1,
    gain: 0.33,
  },
  // A mechanical tick: dense inharmonic modes that decay too fast to have a clear pitch.
  click: {
    partials: [
      [1490, 0.6, 2.4],
      [2150, 1, 3],
      [2870, 0.7, 2.6],
      [3610, 0.7, 2.2],
      [4430, 0.6, 1.3],
      [5570, 0.5, 1],
    ],
    attackSeconds: 0.00005,
    drive: 2.4,
    gain: 0.95,
  },
  // A bell: two detuned fundamentals about a fifth apart, with strong odd harmonics.
  cowbell: {
    partials: [
      [587, 0.55, 40],
      [845, 1, 40],
      [1761, 0.45, 22],
      [2535, 0.5, 16],
      [2935, 0.25, 10],
      [4225, 0.2, 5],
    ],
    attackSeconds: 0.0002,
    drive: 0.6,
    gain: 0.68,
  },
};

function sumPartials(partials: SinePartial[], pitchRatio: number, seconds: number): number {
  let sum = 0;
  for (const [frequencyHz, amplitude, decayMs] of partials) {
    const envelope = Math.exp((-1000 * seconds) / decayMs);
    sum += amplitude * envelope * Math.sin(2 * Math.PI * frequencyHz * pitchRatio * seconds);
  }
  return sum;
}

export function getClickFrameCount(sampleRate: number): number {
  return Math.floor(CLICK_DURATION_SECONDS * sampleRate);
}

/** Returns the mono samples of one click. The first and last samples are zero. */
export function synthesizeClick(
  sound: ClickSound,
  voice: ClickVoice,
  sampleRate: number,
): Float32Array<ArrayBuffer> {
  const timbre = TIMBRES[sound];
  const { pitchRatio, gain } = VOICES[voice];
  const frameCount = getClickFrameCount(sampleRate);

  const samples = new Float32Array(frameCount).map((_, frame) => {
    const seconds = frame / sampleRate;
    const attack = Math.min(1, seconds / timbre.attackSeconds);
    const fadeOut = Math.min(1, (frameCount - 1 - frame) / sampleRate / FADE_OUT_SECONDS);
    const signal = sumPartials(timbre.partials, pitchRatio, seconds);
    return attack * fadeOut * Math.tanh(timbre.drive * signal);
  });

  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const scale = (MAX_CLICK_AMPLITUDE * timbre.gain * gain) / peak;
  return samples.map((sample) => sample * scale);
}
