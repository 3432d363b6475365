import {
  averageOverFrequency,
  averageOverTime,
  mapRows,
  subtractMatrix,
  type Matrix,
} from './matrix.ts';
import type { Peak } from './peaks.ts';
import {
  BACKGROUND_RADIUS_BINS,
  BIN_COUNT,
  HALF_SECOND_FRAMES,
  ONSET_DELAY_FRAMES,
  type Spectrogram,
} from './spectrogram.ts';

const ONSET_WEIGHT = 0.5;
/** In standard deviations. The cap keeps a few loud coincidences from making a match. */
const MAX_EVIDENCE = 3;
const BAND_BINS = 8;
const BAND_COUNT = Math.ceil(BIN_COUNT / BAND_BINS);

/** Scales each bin to unit variance, and caps the result at `MAX_EVIDENCE`. */
function normalizeBins(matrix: Matrix): Matrix {
  const squareSums = new Float32Array(BIN_COUNT);
  for (const row of matrix) {
    for (let bin = 0; bin < row.length; bin++) {
      const value = row[bin] ?? 0;
      squareSums[bin] = (squareSums[bin] ?? 0) + value * value;
    }
  }
  // The added 1 dB² keeps a constant bin from being amplified.
  const scales = squareSums.map((squareSum) => 1 / Math.sqrt(squareSum / matrix.length + 1));

  return mapRows(matrix, (output, row) => {
    for (let bin = 0; bin < row.length; bin++) {
      output[bin] = Math.min((row[bin] ?? 0) * (scales[bin] ?? 0), MAX_EVIDENCE);
    }
  });
}

/**
 * Returns how much each point of a recording looks like the start of a note. Local means are
 * removed along both axes, so that sharing a key or a rhythm with a track is no evidence for it.
 */
export function computeEvidenceMap({ contrast }: Spectrogram): Matrix {
  const onsets = subtractMatrix(contrast, contrast, ONSET_WEIGHT, ONSET_DELAY_FRAMES);
  const changes = subtractMatrix(onsets, averageOverTime(onsets, HALF_SECOND_FRAMES));
  const broadbandChanges = averageOverFrequency(changes, BACKGROUND_RADIUS_BINS);
  return normalizeBins(subtractMatrix(changes, broadbandChanges));
}

/** Bands count equally, so that one repeated note cannot dominate. */
function scoreAlignment(evidenceMap: Matrix, trackPeaks: Peak[], offsetFrames: number): number {
  const bands = Array.from({ length: BAND_COUNT }, () => ({ evidenceSum: 0, peakCount: 0 }));
  for (const { frame, bin } of trackPeaks) {
    if (frame < offsetFrames) continue;
    const evidence = evidenceMap[frame - offsetFrames]?.[bin];
    const band = bands[Math.floor(bin / BAND_BINS)];
    if (evidence === undefined || !band) continue;
    band.evidenceSum += evidence;
    band.peakCount++;
  }

  const bandScores = bands
    .filter(({ peakCount }) => peakCount > 0)
    .map(({ evidenceSum, peakCount }) => evidenceSum / Math.sqrt(peakCount));
  return bandScores.reduce((sum, score) => sum + score / Math.sqrt(bandScores.length), 0);
}

/**
 * Sums a recording's evidence at the peaks of a track that it is thought to join at
 * `offsetFrames`. The result is scaled like a z-score: unrelated audio scores about 0 ± 1.
 */
export function scoreCandidate(evidenceMaps: Matrix[], trackPeaks: Peak[], offsetFrames: number) {
  const scores = evidenceMaps.flatMap((evidenceMap) =>
    [-1, 0, 1].map((shift) => scoreAlignment(evidenceMap, trackPeaks, offsetFrames + shift)),
  );
  return Math.max(...scores);
}
