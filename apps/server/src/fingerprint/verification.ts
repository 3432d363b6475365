import { getBand } from './bands.ts';
import { getRow, type Matrix } from './matrix.ts';
import type { Peak } from './peaks.ts';
import { BIN_COUNT } from './spectrogram.ts';

export interface Verification {
  /** Scaled like a z-score: unrelated audio scores about 0 ± 1. */
  score: number;
  isMatch: boolean;
}

/** A score that is a match by itself. */
export const CONCLUSIVE_SCORE = 12;

// Two melodies with one tempo and scale share enough notes to pass MIN_SCORE by chance, so a
// score below CONCLUSIVE_SCORE also needs evidence at most of the track's strongest peaks.
const MIN_SCORE = 5.5;
const STRONGEST_PEAK_COUNT = 50;
const MIN_PEAK_EVIDENCE = 0.5;
const MIN_PRESENT_PEAK_COUNT = 30;

/** The rank, by strength, at which a peak counts half. Weak peaks are the first lost in noise. */
const HALF_WEIGHT_RANK = 100;

interface PeakEvidence {
  band: number;
  evidence: number;
}

/** Returns the recording's evidence at each of the track's peaks that it covers. */
function readEvidence(
  evidenceMap: Matrix,
  trackPeaks: Peak[],
  offsetFrames: number,
): PeakEvidence[] {
  return trackPeaks
    .filter(({ frame }) => frame >= offsetFrames && frame < offsetFrames + evidenceMap.length)
    .map(({ frame, bin }) => ({
      band: getBand(bin),
      evidence: getRow(evidenceMap, frame - offsetFrames)[bin] ?? 0,
    }));
}

function computeScore(rankedPeaks: PeakEvidence[]): number {
  const peakCountsByBand = new Uint16Array(getBand(BIN_COUNT) + 1);
  for (const { band } of rankedPeaks) peakCountsByBand[band] = (peakCountsByBand[band] ?? 0) + 1;

  let weightedSum = 0;
  let variance = 0;
  rankedPeaks.forEach(({ band, evidence }, rank) => {
    // Peaks in one band share their weight, so that a repeated note cannot dominate.
    const bandWeight = 1 / Math.sqrt(peakCountsByBand[band] ?? 1);
    const weight = bandWeight / (1 + rank / HALF_WEIGHT_RANK);
    weightedSum += weight * evidence;
    variance += weight * weight;
  });
  return variance > 0 ? weightedSum / Math.sqrt(variance) : 0;
}

function hasMostStrongPeaks(rankedPeaks: PeakEvidence[]): boolean {
  const presentPeaks = rankedPeaks
    .slice(0, STRONGEST_PEAK_COUNT)
    .filter(({ evidence }) => evidence >= MIN_PEAK_EVIDENCE);
  return presentPeaks.length >= MIN_PRESENT_PEAK_COUNT;
}

/** Tests whether a recording is the track of `trackPeaks`, within a frame of `offsetFrames`. */
export function verifyCandidate(
  evidenceMap: Matrix,
  trackPeaks: Peak[],
  offsetFrames: number,
): Verification {
  const rankedPeaks = trackPeaks.toSorted((first, second) => second.strength - first.strength);
  const { peaks, score } = [-1, 0, 1]
    .map((shift) => readEvidence(evidenceMap, rankedPeaks, offsetFrames + shift))
    .map((shiftedPeaks) => ({ peaks: shiftedPeaks, score: computeScore(shiftedPeaks) }))
    .reduce((best, alignment) => (alignment.score > best.score ? alignment : best));
  const isMatch = score >= CONCLUSIVE_SCORE || (score >= MIN_SCORE && hasMostStrongPeaks(peaks));
  return { score, isMatch };
}
