import { getClickIndexAt, getClickOffset, type ClickBuffer } from './clickBuffer.ts';

/** A beat on the audio clock. Both indexes start at 0, and a count-in has its own bar indexes. */
export interface Beat {
  frame: number;
  barIndex: number;
  beatIndex: number;
}

/** One buffer, played from its `start` beat until the next segment starts. */
export interface Segment {
  buffer: ClickBuffer;
  start: Beat;
}

// In this file, a "buffer beat" is a beat's index from the buffer's start, across repetitions.

function getBeatOffset({ buffer }: Segment, bufferBeat: number): number {
  return getClickOffset(buffer, bufferBeat * buffer.pattern.subdivision);
}

function getStartBufferBeat({ buffer, start }: Segment): number {
  // Every bar of a loop is alike, but a count-in has to end with its buffer.
  const bufferBar = buffer.type === 'countIn' ? start.barIndex : 0;
  return bufferBar * buffer.pattern.beatsPerBar + start.beatIndex;
}

/** Returns the frame within the buffer from which the segment plays. */
export function getStartOffset(segment: Segment): number {
  return getBeatOffset(segment, getStartBufferBeat(segment));
}

/** Returns the clock frame that corresponds to frame 0 of the buffer. */
function getOriginFrame(segment: Segment): number {
  return segment.start.frame - getStartOffset(segment);
}

function getBufferBeatAt(segment: Segment, frame: number): number {
  const clickIndex = getClickIndexAt(segment.buffer, frame - getOriginFrame(segment));
  return Math.floor(clickIndex / segment.buffer.pattern.subdivision);
}

function getBeat(segment: Segment, bufferBeat: number): Beat {
  const { beatsPerBar } = segment.buffer.pattern;
  const beatsFromStartOfBar = segment.start.beatIndex + bufferBeat - getStartBufferBeat(segment);
  return {
    frame: getOriginFrame(segment) + getBeatOffset(segment, bufferBeat),
    barIndex: segment.start.barIndex + Math.floor(beatsFromStartOfBar / beatsPerBar),
    beatIndex: bufferBeat % beatsPerBar,
  };
}

/** Returns the last beat at or before `frame`. */
export function getBeatAt(segment: Segment, frame: number): Beat {
  return getBeat(segment, getBufferBeatAt(segment, frame));
}

/** Returns the first beat at or after `frame`. */
export function getNextBeat(segment: Segment, frame: number): Beat {
  return getBeat(segment, getBufferBeatAt(segment, frame - 1) + 1);
}

/** Returns the first downbeat at or after `frame`. For a count-in, that is the start of bar 1. */
export function getNextBarStart(segment: Segment, frame: number): Beat {
  const { type, frameCount, pattern } = segment.buffer;
  if (type === 'countIn') {
    return { frame: getOriginFrame(segment) + frameCount, barIndex: 0, beatIndex: 0 };
  }
  const bufferBar = Math.floor(getBufferBeatAt(segment, frame - 1) / pattern.beatsPerBar);
  return getBeat(segment, (bufferBar + 1) * pattern.beatsPerBar);
}

/** Returns the clock frame of the last click at or before `frame`. */
export function getClickFrameAt(segment: Segment, frame: number): number {
  const originFrame = getOriginFrame(segment);
  const clickIndex = getClickIndexAt(segment.buffer, frame - originFrame);
  return originFrame + getClickOffset(segment.buffer, clickIndex);
}
