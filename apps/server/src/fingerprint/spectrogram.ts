import FFT from 'fft.js';
import { averageAroundBands, getBand } from './bands.ts';
import { averageOverTime, createMatrix, getRow, type Matrix } from './matrix.ts';

export const SAMPLE_RATE = 8000;
/** 256 ms. A long window lifts a held note out of noise and reverberation. */
export const WINDOW_SAMPLES = 2048;
/** 32 ms, the length of a frame. */
export const HOP_SAMPLES = 256;
export const HALF_SECOND_FRAMES = 16;

// 150 to 3,800 Hz, which small loudspeakers and phone microphones both pass.
const FIRST_FFT_BIN = 38;
export const BIN_COUNT = 935;

/** 160 ms. Subtracting the value from that long ago favours the starts of notes. */
export const ONSET_DELAY_FRAMES = 5;

const BACKGROUND_WEIGHT = 0.7;
const ONSET_WEIGHT = 0.15;
/** About the quantization noise of 16-bit audio. It keeps the level of silence finite. */
const POWER_FLOOR = 1e-7;
const DECIBELS_PER_LOG_POWER = 10 / Math.LN10;

const fft = new FFT(WINDOW_SAMPLES);
const hannWindow = Float64Array.from(
  { length: WINDOW_SAMPLES },
  (_, index) => Math.sin((Math.PI * index) / WINDOW_SAMPLES) ** 2,
);
// Reused for every frame.
const windowedSamples = new Float64Array(WINDOW_SAMPLES);
const spectrum = new Float64Array(2 * WINDOW_SAMPLES);

export interface Spectrogram {
  /** Decibels above the surrounding background, or 0. Gain and equalization do not change it. */
  contrast: Matrix;
  /** The ranking of peaks: high where a point is loud, above its background and new. */
  strength: Matrix;
}

function writeLevelsDb(levels: Float32Array, samples: Float32Array): void {
  for (let index = 0; index < hannWindow.length; index++) {
    windowedSamples[index] = (samples[index] ?? 0) * (hannWindow[index] ?? 0);
  }
  fft.realTransform(spectrum, windowedSamples);
  for (let bin = 0; bin < levels.length; bin++) {
    const real = spectrum[2 * (FIRST_FFT_BIN + bin)] ?? 0;
    const imaginary = spectrum[2 * (FIRST_FFT_BIN + bin) + 1] ?? 0;
    const power = real * real + imaginary * imaginary;
    levels[bin] = DECIBELS_PER_LOG_POWER * Math.log(power + POWER_FLOOR);
  }
}

function compareWithBackground(levels: Matrix, background: Matrix): Spectrogram {
  const contrast = createMatrix(levels.length, BIN_COUNT);
  const strength = createMatrix(levels.length, BIN_COUNT);
  for (let frame = 0; frame < levels.length; frame++) {
    const levelRow = getRow(levels, frame);
    const backgroundRow = getRow(background, frame);
    const contrastRow = getRow(contrast, frame);
    const earlierContrastRow = getRow(contrast, frame - ONSET_DELAY_FRAMES);
    const strengthRow = getRow(strength, frame);

    for (let bin = 0; bin < levelRow.length; bin++) {
      const level = levelRow[bin] ?? 0;
      const backgroundLevel = backgroundRow[getBand(bin)] ?? 0;
      contrastRow[bin] = Math.max(level - backgroundLevel, 0);
      const earlierContrast = earlierContrastRow[bin] ?? 0;
      strengthRow[bin] =
        level - BACKGROUND_WEIGHT * backgroundLevel - ONSET_WEIGHT * earlierContrast;
    }
  }
  return { contrast, strength };
}

export function computeSpectrogram(samples: Float32Array): Spectrogram {
  const frameCount = Math.floor((samples.length - WINDOW_SAMPLES) / HOP_SAMPLES) + 1;
  const levels = createMatrix(Math.max(frameCount, 0), BIN_COUNT);
  levels.forEach((row, frame) => writeLevelsDb(row, samples.subarray(frame * HOP_SAMPLES)));

  const background = averageOverTime(levels.map(averageAroundBands), HALF_SECOND_FRAMES);
  return compareWithBackground(levels, background);
}
