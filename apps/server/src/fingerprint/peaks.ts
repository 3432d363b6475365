import { getRow, type Matrix } from './matrix.ts';
import { HALF_SECOND_FRAMES, type Spectrogram } from './spectrogram.ts';

export interface Peak {
  frame: number;
  bin: number;
  strength: number;
}

export interface PeakDensity {
  /** A peak is the strongest point within this many frames and bins. */
  radiusFrames: number;
  radiusBins: number;
  peaksPerSecond: number;
}

const MIN_CONTRAST_DB = 5;

function isLocalMaximum(strengths: Matrix, point: Peak, density: PeakDensity): boolean {
  const { radiusFrames, radiusBins } = density;
  for (let frame = point.frame - radiusFrames; frame <= point.frame + radiusFrames; frame++) {
    const row = strengths[frame];
    if (!row) continue;
    const endBin = Math.min(point.bin + radiusBins + 1, row.length);
    for (let bin = Math.max(point.bin - radiusBins, 0); bin < endBin; bin++) {
      if ((row[bin] ?? 0) > point.strength) return false;
    }
  }
  return true;
}

function findLocalMaxima(spectrogram: Spectrogram, density: PeakDensity): Peak[] {
  const maxima: Peak[] = [];
  for (let frame = 1; frame < spectrogram.strength.length - 1; frame++) {
    const row = getRow(spectrogram.strength, frame);
    const previousRow = getRow(spectrogram.strength, frame - 1);
    const nextRow = getRow(spectrogram.strength, frame + 1);
    const contrastRow = getRow(spectrogram.contrast, frame);

    for (let bin = 0; bin < row.length; bin++) {
      const strength = row[bin] ?? 0;
      // These cheap tests rule out most points before the search of their neighbourhood.
      const isCandidate =
        (contrastRow[bin] ?? 0) >= MIN_CONTRAST_DB &&
        strength > (previousRow[bin] ?? 0) &&
        strength >= (nextRow[bin] ?? 0);
      if (!isCandidate) continue;

      const point = { frame, bin, strength };
      if (isLocalMaximum(spectrogram.strength, point, density)) maxima.push(point);
    }
  }
  return maxima;
}

/** Returns the local maxima that are among the strongest of their second, in frame order. */
export function findPeaks(spectrogram: Spectrogram, density: PeakDensity): Peak[] {
  const maxima = findLocalMaxima(spectrogram, density);
  let startIndex = 0;

  return maxima.filter(({ frame, strength }) => {
    while ((maxima[startIndex]?.frame ?? frame) < frame - HALF_SECOND_FRAMES) startIndex++;

    let strongerCount = 0;
    for (let index = startIndex; strongerCount < density.peaksPerSecond; index++) {
      const other = maxima[index];
      if (!other || other.frame >= frame + HALF_SECOND_FRAMES) return true;
      if (other.strength > strength) strongerCount++;
    }
    return false;
  });
}
