import { createLandmarks, type Landmark } from './landmarks.ts';
import { findPeaks, type Peak, type PeakDensity } from './peaks.ts';
import { computeSpectrogram, HOP_SAMPLES, SAMPLE_RATE, WINDOW_SAMPLES } from './spectrogram.ts';

export interface TrackFingerprint {
  durationMs: number;
  landmarks: Landmark[];
  verificationPeaks: Peak[];
}

const LANDMARK_DENSITY: PeakDensity = { radiusFrames: 4, radiusBins: 8, peaksPerSecond: 20 };
const VERIFICATION_DENSITY: PeakDensity = { radiusFrames: 2, radiusBins: 3, peaksPerSecond: 60 };
const FAN_OUT = 4;

/** An hour's spectrogram would take gigabytes, so a track is analysed in blocks of a minute. */
const BLOCK_FRAMES = 2048;
/** More than the distance over which one frame can influence another's peaks. */
const OVERLAP_FRAMES = 48;

function analyzeBlock(samples: Float32Array, startFrame: number) {
  const endFrame = startFrame + BLOCK_FRAMES;
  const overlapStartFrame = Math.max(startFrame - OVERLAP_FRAMES, 0);
  const spectrogram = computeSpectrogram(
    samples.subarray(
      overlapStartFrame * HOP_SAMPLES,
      (endFrame + OVERLAP_FRAMES) * HOP_SAMPLES + WINDOW_SAMPLES,
    ),
  );
  const findBlockPeaks = (density: PeakDensity) =>
    findPeaks(spectrogram, density)
      .map((peak) => ({ ...peak, frame: overlapStartFrame + peak.frame }))
      .filter(({ frame }) => frame >= startFrame && frame < endFrame);

  return {
    landmarkPeaks: findBlockPeaks(LANDMARK_DENSITY),
    verificationPeaks: findBlockPeaks(VERIFICATION_DENSITY),
  };
}

/** Fingerprints a catalog track from its mono `samples` at `SAMPLE_RATE`. */
export function fingerprintTrack(samples: Float32Array): TrackFingerprint {
  const blockCount = Math.ceil(samples.length / HOP_SAMPLES / BLOCK_FRAMES);
  const blocks = Array.from({ length: blockCount }, (_, blockIndex) =>
    analyzeBlock(samples, blockIndex * BLOCK_FRAMES),
  );
  const landmarkPeaks = blocks.flatMap((block) => block.landmarkPeaks);
  return {
    durationMs: Math.round((samples.length / SAMPLE_RATE) * 1000),
    landmarks: createLandmarks(landmarkPeaks, FAN_OUT),
    verificationPeaks: blocks.flatMap((block) => block.verificationPeaks),
  };
}
