import { createLandmarks, type Landmark } from './landmarks.ts';
import type { Matrix } from './matrix.ts';
import { findPeaks, type PeakDensity } from './peaks.ts';
import { computeSpectrogram, HOP_SAMPLES } from './spectrogram.ts';
import { computeEvidenceMap } from './verification.ts';

export interface QueryFingerprint {
  landmarks: Landmark[];
  evidenceMaps: Matrix[];
}

// Denser than the catalog, so that its pairs are still made when noise adds peaks between them.
const QUERY_DENSITY: PeakDensity = { radiusFrames: 3, radiusBins: 6, peaksPerSecond: 30 };
const FAN_OUT = 8;

/** A recording starts anywhere within a catalog frame, so it is analysed at two alignments. */
const START_SAMPLE_INDEXES = [0, HOP_SAMPLES / 2];

/** Fingerprints a recording from its mono `samples` at `SAMPLE_RATE`. */
export function fingerprintQuery(samples: Float32Array): QueryFingerprint {
  const spectrograms = START_SAMPLE_INDEXES.map((startIndex) =>
    computeSpectrogram(samples.subarray(startIndex)),
  );
  const landmarks = spectrograms.flatMap((spectrogram) =>
    createLandmarks(findPeaks(spectrogram, QUERY_DENSITY), FAN_OUT),
  );
  const distinctLandmarks = new Map(
    landmarks.map((landmark) => [`${landmark.hash}/${landmark.frame}`, landmark]),
  );
  return {
    landmarks: [...distinctLandmarks.values()],
    evidenceMaps: spectrograms.map(computeEvidenceMap),
  };
}
