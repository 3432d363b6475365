import { planCountIn, planLoop, type ClickBuffer } from './clickBuffer.ts';
import { getNextBarStart, getNextBeat, type Segment } from './segment.ts';
import { arePatternsEqual, type ClickPattern } from './settings.ts';
import { getFinalPattern, getSegmentAt, type Timeline } from './timeline.ts';

/** The minimum time between an edit and the beat on which it takes effect. */
const EDIT_LEAD_SECONDS = 0.1;

export type TimelineEdit =
  /** Merges with pending edits. A signature waits for the next bar, the rest for the next beat. */
  | { type: 'change'; changes: Partial<ClickPattern> }
  /** Discards pending edits and takes effect on the next bar. */
  | { type: 'replace'; pattern: ClickPattern };

/** Returns `buffer` with those of `changes` that may take effect within a bar. */
function applyMidBarChanges(
  buffer: ClickBuffer,
  changes: Partial<ClickPattern>,
  sampleRate: number,
): ClickBuffer {
  const { bpm, subdivision, clickSound } = { ...buffer.pattern, ...changes };
  return buffer.type === 'countIn'
    ? planCountIn({ ...buffer.pattern, bpm }, buffer.barCount, sampleRate)
    : planLoop({ ...buffer.pattern, bpm, subdivision, clickSound }, sampleRate);
}

/**
 * Returns the segments from `earliestFrame` on. There is always at least one, because a stop that
 * an earlier edit scheduled on an audio node can be moved but not cancelled.
 */
function planSegments(timeline: Timeline, edit: TimelineEdit, earliestFrame: number): Segment[] {
  const { sampleRate } = timeline;
  const activeSegment = getSegmentAt(timeline, earliestFrame - 1);
  const nextBeat = getNextBeat(activeSegment, earliestFrame);
  const nextBarStart = getNextBarStart(activeSegment, earliestFrame);

  const finalPattern =
    edit.type === 'replace' ? edit.pattern : { ...getFinalPattern(timeline), ...edit.changes };
  const finalLoop = planLoop(finalPattern, sampleRate);
  if (edit.type === 'replace' || nextBeat.frame === nextBarStart.frame) {
    return [{ buffer: finalLoop, start: nextBarStart }];
  }

  const pendingBuffer = getSegmentAt(timeline, nextBeat.frame).buffer;
  const midBarBuffer = applyMidBarChanges(pendingBuffer, edit.changes, sampleRate);
  if (midBarBuffer.type === 'loop' && arePatternsEqual(midBarBuffer.pattern, finalPattern)) {
    return [{ buffer: finalLoop, start: nextBeat }];
  }
  if (arePatternsEqual(midBarBuffer.pattern, activeSegment.buffer.pattern)) {
    return [{ buffer: finalLoop, start: nextBarStart }];
  }

  const midBarSegment = { buffer: midBarBuffer, start: nextBeat };
  return [
    midBarSegment,
    { buffer: finalLoop, start: getNextBarStart(midBarSegment, nextBeat.frame) },
  ];
}

/**
 * Returns the timeline after an edit made at `currentFrame`. Segments that are playing or start
 * within the lead time keep their identity, finished ones are dropped, and later ones are replaced.
 */
export function editTimeline(
  timeline: Timeline,
  edit: TimelineEdit,
  currentFrame: number,
): Timeline {
  const playingSegment = getSegmentAt(timeline, currentFrame);
  const earliestFrame = Math.max(
    currentFrame + Math.round(EDIT_LEAD_SECONDS * timeline.sampleRate),
    playingSegment.start.frame + 1,
  );
  const imminentSegments = timeline.segments.filter(
    ({ start }) => start.frame > playingSegment.start.frame && start.frame < earliestFrame,
  );
  return {
    ...timeline,
    segments: [playingSegment, ...imminentSegments, ...planSegments(timeline, edit, earliestFrame)],
  };
}
