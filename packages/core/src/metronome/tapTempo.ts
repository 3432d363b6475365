import { MINUTE_MS } from '../time/index.ts';
import { clampBpm } from './settings.ts';

export const TAP_TIMEOUT_MS = 2000;
const MAX_INTERVAL_COUNT = 4;

/** Returns the tap times that count after a tap at `timeMs`. A late tap starts a new sequence. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  if (intervalMs < 0 || intervalMs > TAP_TIMEOUT_MS) return [timeMs];
  return [...tapTimesMs.slice(-MAX_INTERVAL_COUNT), timeMs];
}

/** Returns the tempo of the mean interval, or null for fewer than two taps. */
export function calculateTapBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return null;

  const durationMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  return clampBpm((MINUTE_MS * intervalCount) / durationMs);
}
