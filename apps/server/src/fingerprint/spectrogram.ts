import FFT from 'fft.js';
import {
  averageOverFrequency,
  averageOverTime,
  createMatrix,
  subtractMatrix,
  type Matrix,
} from './matrix.ts';

export const SAMPLE_RATE = 8000;
/** 256 ms. A long window lifts a held note out of noise and reverberation. */
export const WINDOW_SAMPLES = 2048;
/** 32 ms, the length of a frame. */
export const HOP_SAMPLES = 256;
export const HALF_SECOND_FRAMES = 16;

// 150 to 3,800 Hz, which small loudspeakers and phone microphones both pass.
const FIRST_FFT_BIN = 38;
export const BIN_COUNT = 935;

/** 120 Hz. */
export const BACKGROUND_RADIUS_BINS = 31;
/** 160 ms. Subtracting the value from that long ago favours the starts of notes. */
export const ONSET_DELAY_FRAMES = 5;

const BACKGROUND_WEIGHT = 0.7;
const ONSET_WEIGHT = 0.3;
/** About the quantization noise of 16-bit audio. It keeps the level of silence finite. */
const POWER_FLOOR = 1e-7;
const DECIBELS_PER_LOG_POWER = 10 / Math.LN10;

const fft = new FFT(WINDOW_SAMPLES);
const hannWindow = Float64Array.from(
  { length: WINDOW_SAMPLES },
  (_, index) => Math.sin((Math.PI * index) / WINDOW_SAMPLES) ** 2,
);

export interface Spectrogram {
  /** Decibels above the surrounding background. Gain and equalization do not change it. */
  contrast: Matrix;
  /** The ranking of peaks: high where a point is loud, above its background and new. */
  strength: Matrix;
}

function computeLevelsDb(samples: Float32Array): Matrix {
  const frameCount = Math.floor((samples.length - WINDOW_SAMPLES) / HOP_SAMPLES) + 1;
  const levels = createMatrix(Math.max(frameCount, 0), BIN_COUNT);
  const windowed = new Float64Array(WINDOW_SAMPLES);
  const spectrum = new Float64Array(2 * WINDOW_SAMPLES);

  levels.forEach((row, frame) => {
    for (let index = 0; index < WINDOW_SAMPLES; index++) {
      windowed[index] = (samples[frame * HOP_SAMPLES + index] ?? 0) * (hannWindow[index] ?? 0);
    }
    fft.realTransform(spectrum, windowed);
    for (let bin = 0; bin < row.length; bin++) {
      const real = spectrum[2 * (FIRST_FFT_BIN + bin)] ?? 0;
      const imaginary = spectrum[2 * (FIRST_FFT_BIN + bin) + 1] ?? 0;
      const power = real * real + imaginary * imaginary;
      row[bin] = DECIBELS_PER_LOG_POWER * Math.log(power + POWER_FLOOR);
    }
  });
  return levels;
}

export function computeSpectrogram(samples: Float32Array): Spectrogram {
  const levels = computeLevelsDb(samples);
  const background = averageOverTime(
    averageOverFrequency(levels, BACKGROUND_RADIUS_BINS),
    HALF_SECOND_FRAMES,
  );
  const contrast = subtractMatrix(levels, background);
  const prominence = subtractMatrix(levels, background, BACKGROUND_WEIGHT);
  const strength = subtractMatrix(prominence, contrast, ONSET_WEIGHT, ONSET_DELAY_FRAMES);
  return { contrast, strength };
}
