import type { ClickVoice } from './clickSynthesis.ts';
import type { ClickPattern } from './settings.ts';

/** Under 1 ms, with a margin for rounding each click to a frame. */
const MAX_DRIFT_MS_PER_HOUR = 0.95;
const MS_PER_HOUR = 3_600_000;

/** Describes an audio buffer of whole bars, without its samples. */
export interface ClickBuffer {
  /** A count-in plays once. A loop repeats until it is stopped. */
  type: 'countIn' | 'loop';
  pattern: ClickPattern;
  barCount: number;
  frameCount: number;
}

export interface Click {
  frame: number;
  voice: ClickVoice;
}

function getExactFrameCount(pattern: ClickPattern, barCount: number, sampleRate: number): number {
  return (barCount * pattern.beatsPerBar * 60 * sampleRate) / pattern.bpm;
}

export function planCountIn(
  pattern: ClickPattern,
  barCount: number,
  sampleRate: number,
): ClickBuffer {
  const frameCount = Math.round(getExactFrameCount(pattern, barCount, sampleRate));
  return { type: 'countIn', pattern: { ...pattern, subdivision: 1 }, barCount, frameCount };
}

/**
 * A buffer has a whole number of frames, and the rounding error accumulates with every repetition.
 * Returns the loop with the fewest bars whose accumulated error is within the drift limit.
 */
export function planLoop(pattern: ClickPattern, sampleRate: number): ClickBuffer {
  for (let barCount = 1; ; barCount++) {
    const exactFrameCount = getExactFrameCount(pattern, barCount, sampleRate);
    const frameCount = Math.round(exactFrameCount);
    const driftMsPerHour = (Math.abs(frameCount - exactFrameCount) / exactFrameCount) * MS_PER_HOUR;
    if (driftMsPerHour <= MAX_DRIFT_MS_PER_HOUR) {
      return { type: 'loop', pattern, barCount, frameCount };
    }
  }
}

function getClickCount({ pattern, barCount }: ClickBuffer): number {
  return barCount * pattern.beatsPerBar * pattern.subdivision;
}

/** Returns a click's frame from the buffer's start. `clickIndex` may lie in a later repetition. */
export function getClickOffset(buffer: ClickBuffer, clickIndex: number): number {
  return Math.round((clickIndex * buffer.frameCount) / getClickCount(buffer));
}

/** Inverts `getClickOffset`: returns the index of the last click at or before `frameOffset`. */
export function getClickIndexAt(buffer: ClickBuffer, frameOffset: number): number {
  const nearestIndex = Math.round((frameOffset * getClickCount(buffer)) / buffer.frameCount);
  return getClickOffset(buffer, nearestIndex) <= frameOffset ? nearestIndex : nearestIndex - 1;
}

function getClickVoice({ type, pattern }: ClickBuffer, clickIndex: number): ClickVoice {
  const { beatsPerBar, beatUnit, subdivision } = pattern;
  if (clickIndex % subdivision !== 0) return 'subdivision';

  const beatIndex = (clickIndex / subdivision) % beatsPerBar;
  if (type === 'countIn') return beatIndex === 0 ? 'countInDownbeat' : 'countInBeat';
  if (beatIndex === 0) return 'downbeat';

  const isCompoundMeter = beatUnit === 8 && beatsPerBar % 3 === 0;
  return isCompoundMeter && beatIndex % 3 === 0 ? 'groupAccent' : 'beat';
}

export function listClicks(buffer: ClickBuffer): Click[] {
  return Array.from({ length: getClickCount(buffer) }, (_, clickIndex) => ({
    frame: getClickOffset(buffer, clickIndex),
    voice: getClickVoice(buffer, clickIndex),
  }));
}
