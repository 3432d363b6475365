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
const MIN_PEAK_EVIDENCE = 0.6;

/** Returns the recording's evidence at each of the track's peaks that it covers. */
function readEvidence(evidenceMap: Matrix, trackPeaks: Peak[], offsetFrames: number) {
  return trackPeaks
    .filter(({ frame }) => frame >= offsetFrames && frame < offsetFrames + evidenceMap.length)
    .map(({ frame, bin, strength }) => ({
      band: getBand(bin),
      strength,
      evidence: getRow(evidenceMap, frame - offsetFrames)[bin] ?? 0,
    }));
}

type PeakEvidence = ReturnType<typeof readEvidence>;

/** Bands count equally, so that one repeated note cannot dominate. */
function computeScore(peaks: PeakEvidence): number {
  const peakCountsByBand = new Uint16Array(getBand(BIN_COUNT) + 1);
  for (const { band } of peaks) peakCountsByBand[band] = (peakCountsByBand[band] ?? 0) + 1;
  const bandCount = peakCountsByBand.filter(Boolean).length;

  return peaks.reduce(
    (score, { band, evidence }) =>
      score + evidence / Math.sqrt(bandCount * (peakCountsByBand[band] ?? 1)),
    0,
  );
}

function hasMostStrongPeaks(peaks: PeakEvidence): boolean {
  const strongestPeaks = peaks
    .toSorted((first, second) => second.strength - first.strength)
    .slice(0, STRONGEST_PEAK_COUNT);
  const presentPeaks = strongestPeaks.filter(({ evidence }) => evidence >= MIN_PEAK_EVIDENCE);
  return presentPeaks.length > strongestPeaks.length / 2;
}

/** Tests whether a recording is the track of `trackPeaks`, within a frame of `offsetFrames`. */
export function verifyCandidate(
  evidenceMap: Matrix,
  trackPeaks: Peak[],
  offsetFrames: number,
): Verification {
  const { peaks, score } = [-1, 0, 1]
    .map((shift) => readEvidence(evidenceMap, trackPeaks, offsetFrames + shift))
    .map((shiftedPeaks) => ({ peaks: shiftedPeaks, score: computeScore(shiftedPeaks) }))
    .reduce((best, alignment) => (alignment.score > best.score ? alignment : best));
  const isMatch = score >= CONCLUSIVE_SCORE || (score >= MIN_SCORE && hasMostStrongPeaks(peaks));
  return { score, isMatch };
}
