import type { Peak } from './peaks.ts';

/** A pair of nearby peaks. */
export interface Landmark {
  /** 24 bits: the first peak's bin (10), the bin gap (9) and the frame gap (5). */
  hash: number;
  /** The frame of the first peak. */
  frame: number;
}

const HASH_RANGE = 2 ** 24;
const MAX_FRAME_GAP = 31;
const MIN_BIN_GAP = 2;
const MAX_BIN_GAP = 255;

/** Pairs each of `peaks`, which are in frame order, with up to `fanOut` later ones. */
export function createLandmarks(peaks: Peak[], fanOut: number): Landmark[] {
  return peaks.flatMap((anchor, anchorIndex) => {
    const landmarks = [];
    for (let index = anchorIndex + 1; landmarks.length < fanOut; index++) {
      const target = peaks[index];
      if (!target || target.frame > anchor.frame + MAX_FRAME_GAP) break;

      const frameGap = target.frame - anchor.frame;
      const binGap = target.bin - anchor.bin;
      if (frameGap > 0 && Math.abs(binGap) >= MIN_BIN_GAP && Math.abs(binGap) <= MAX_BIN_GAP) {
        const hash = (anchor.bin << 14) | ((binGap + MAX_BIN_GAP) << 5) | frameGap;
        landmarks.push({ hash, frame: anchor.frame });
      }
    }
    return landmarks;
  });
}

export function getDistinctHashes(landmarks: Landmark[]): number[] {
  return [...new Set(landmarks.map(({ hash }) => hash))];
}

export function getDistinctLandmarks(landmarks: Landmark[]): Landmark[] {
  const getKey = ({ hash, frame }: Landmark) => frame * HASH_RANGE + hash;
  return [...new Map(landmarks.map((landmark) => [getKey(landmark), landmark])).values()];
}
