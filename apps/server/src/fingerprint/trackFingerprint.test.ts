import { generateTune } from '@dev/tunes/generateTune.ts';
import { describe, expect, it } from 'vitest';
import { HOP_SAMPLES, SAMPLE_RATE } from './spectrogram.ts';
import { fingerprintTrack } from './trackFingerprint.ts';

describe('fingerprintTrack', () => {
  it('finds the same landmarks across a block boundary as within a block', () => {
    const samples = generateTune({ seed: 1, durationSeconds: 75, sampleRate: SAMPLE_RATE });
    const getLandmarksNearBoundary = (startFrame) =>
      fingerprintTrack(samples.subarray(startFrame * HOP_SAMPLES))
        .landmarks.map(({ hash, frame }) => ({ hash, frame: startFrame + frame }))
        .filter(({ frame }) => Math.abs(frame - 2048) < 100);
    const expectedLandmarks = getLandmarksNearBoundary(1800);

    expect(expectedLandmarks.length).toBeGreaterThan(100);
    expect(getLandmarksNearBoundary(0)).toEqual(expectedLandmarks);
  });
});
