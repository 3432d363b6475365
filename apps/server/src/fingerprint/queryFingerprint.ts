import { computeEvidenceMap } from './evidence.ts';
import { createLandmarks, getDistinctLandmarks, type Landmark } from './landmarks.ts';
import type { Matrix } from './matrix.ts';
import { findPeaks, type PeakDensity } from './peaks.ts';
import { computeSpectrogram, HOP_SAMPLES, type Spectrogram } from './spectrogram.ts';

export interface QueryFingerprint {
  landmarks: Landmark[];
  evidenceMap: Matrix;
}

// Denser than the catalog, so that its pairs are still made when noise adds peaks between them.
const QUERY_DENSITY: PeakDensity = { radiusFrames: 3, radiusBins: 6, peaksPerSecond: 30 };
const FAN_OUT = 10;

function findQueryLandmarks(spectrogram: Spectrogram): Landmark[] {
  return createLandmarks(findPeaks(spectrogram, QUERY_DENSITY), FAN_OUT);
}

/** Fingerprints a recording from its mono `samples` at `SAMPLE_RATE`. */
export function fingerprintQuery(samples: Float32Array): QueryFingerprint {
  const spectrogram = computeSpectrogram(samples);
  return {
    landmarks: findQueryLandmarks(spectrogram),
    evidenceMap: computeEvidenceMap(spectrogram),
  };
}

/** Adds the landmarks found half a frame later, where the catalog's frames may align better. */
export function refineQueryFingerprint(
  { landmarks, evidenceMap }: QueryFingerprint,
  samples: Float32Array,
): QueryFingerprint {
  const shiftedLandmarks = findQueryLandmarks(
    computeSpectrogram(samples.subarray(HOP_SAMPLES / 2)),
  );
  return { landmarks: getDistinctLandmarks([...landmarks, ...shiftedLandmarks]), evidenceMap };
}
