import { averageAroundBands, getBand } from './bands.ts';
import { averageOverTime, createMatrix, getRow, type Matrix } from './matrix.ts';
import { BIN_COUNT, ONSET_DELAY_FRAMES, type Spectrogram } from './spectrogram.ts';

const ONSET_WEIGHT = 0.25;
/** 1.5 seconds, so that a slow swell still stands out from its mean. */
const MEAN_RADIUS_FRAMES = 48;
/** In standard deviations. The cap keeps a few loud coincidences from making a match. */
const MAX_EVIDENCE = 3;
/** In dB². It keeps a constant bin from being amplified. */
const VARIANCE_FLOOR = 1;

/** Subtracts `weight` × `subtrahend` from `row`, in place. */
function subtractRow(row: Float32Array, subtrahend: Float32Array, weight: number): void {
  for (let bin = 0; bin < row.length; bin++) {
    row[bin] = (row[bin] ?? 0) - weight * (subtrahend[bin] ?? 0);
  }
}

/** Removes the local mean along frequency in place, and returns each bin's remaining variance. */
function subtractBandMeans(matrix: Matrix): Float64Array {
  const squareSums = new Float64Array(BIN_COUNT);
  for (const row of matrix) {
    const bandMeans = averageAroundBands(row);
    for (let bin = 0; bin < row.length; bin++) {
      const value = (row[bin] ?? 0) - (bandMeans[getBand(bin)] ?? 0);
      row[bin] = value;
      squareSums[bin] = (squareSums[bin] ?? 0) + value * value;
    }
  }
  return squareSums.map((squareSum) => squareSum / matrix.length);
}

function scaleRow(row: Float32Array, scales: Float64Array): void {
  for (let bin = 0; bin < row.length; bin++) {
    row[bin] = Math.min((row[bin] ?? 0) * (scales[bin] ?? 0), MAX_EVIDENCE);
  }
}

/**
 * Returns how much each point of a recording looks like the start of a note. Local means are
 * removed along both axes, so that sharing a key or a rhythm with a track is no evidence for it.
 */
export function computeEvidenceMap({ contrast }: Spectrogram): Matrix {
  const evidence = createMatrix(contrast.length, BIN_COUNT);
  evidence.forEach((row, frame) => {
    row.set(getRow(contrast, frame));
    subtractRow(row, getRow(contrast, frame - ONSET_DELAY_FRAMES), ONSET_WEIGHT);
  });

  const timeMeans = averageOverTime(evidence, MEAN_RADIUS_FRAMES);
  evidence.forEach((row, frame) => subtractRow(row, getRow(timeMeans, frame), 1));

  const variances = subtractBandMeans(evidence);
  const scales = variances.map((variance) => 1 / Math.sqrt(variance + VARIANCE_FLOOR));
  for (const row of evidence) scaleRow(row, scales);
  return evidence;
}
