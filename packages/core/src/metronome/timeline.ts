import { planCountIn, planLoop } from './clickBuffer.ts';
import { getClickFrameCount } from './clickSynthesis.ts';
import { getBeatAt, getClickFrameAt, getNextBarStart, type Beat, type Segment } from './segment.ts';
import type { ClickPattern, MetronomeSettings } from './settings.ts';

/** Everything a running metronome will play. The engine and the indicator both read it. */
export interface Timeline {
  sampleRate: number;
  /** In start order. The last one is always a loop. */
  segments: readonly [Segment, ...Segment[]];
}

export interface BeatPosition extends Beat {
  pattern: ClickPattern;
  /** The length of the count-in while it plays, otherwise null. */
  countInBarCount: number | null;
}

export function createTimeline(
  settings: MetronomeSettings,
  startFrame: number,
  sampleRate: number,
): Timeline {
  const start = { frame: startFrame, barIndex: 0, beatIndex: 0 };
  const loop = planLoop(settings, sampleRate);
  if (settings.countInBars === 0) return { sampleRate, segments: [{ buffer: loop, start }] };

  const countIn = { buffer: planCountIn(settings, settings.countInBars, sampleRate), start };
  return {
    sampleRate,
    segments: [countIn, { buffer: loop, start: getNextBarStart(countIn, startFrame) }],
  };
}

/** Returns the segment that plays at `frame`, or the first one if none has started. */
export function getSegmentAt({ segments }: Timeline, frame: number): Segment {
  return segments.filter(({ start }) => start.frame <= frame).at(-1) ?? segments[0];
}

/** Returns the pattern that plays once every pending change has taken effect. */
export function getFinalPattern(timeline: Timeline): ClickPattern {
  return getSegmentAt(timeline, Infinity).buffer.pattern;
}

/** Returns the beat that is current at `frame`, or null before the first click. */
export function getBeatPosition(timeline: Timeline, frame: number): BeatPosition | null {
  const segment = getSegmentAt(timeline, frame);
  if (frame < segment.start.frame) return null;

  const { type, pattern, barCount } = segment.buffer;
  const countInBarCount = type === 'countIn' ? barCount : null;
  return { ...getBeatAt(segment, frame), pattern, countInBarCount };
}

/** Returns the first frame at or after `frame` where playback can stop without cutting a click. */
export function getNextSilentFrame(timeline: Timeline, frame: number): number {
  const segment = getSegmentAt(timeline, frame - 1);
  if (frame <= segment.start.frame) return frame;

  const clickEndFrame =
    getClickFrameAt(segment, frame - 1) + getClickFrameCount(timeline.sampleRate);
  return Math.max(frame, clickEndFrame);
}
