import {
  createTimeline,
  diffPatterns,
  editTimeline,
  getBeatPosition,
  getFinalPattern,
  getNextSilentFrame,
  getStartOffset,
  type BeatPosition,
  type MetronomeSettings,
  type Segment,
  type Timeline,
  type TimelineEdit,
} from '@tactwell/core/metronome';
import type { AudioBufferSourceNode, BaseAudioContext } from 'react-native-audio-api';
import { convertFramesToSeconds, getCurrentFrame } from '../audio/audioClock';
import { createClickSourceFactory } from './clickSource';

const START_LEAD_SECONDS = 0.05;
/** Covers the block that the audio thread may already be rendering. */
const STOP_LEAD_SECONDS = 0.005;
/** A segment stops this long before the next one starts, in the silence that precedes a beat. */
const HANDOVER_GAP_SECONDS = 0.002;
const DISPLAY_LEAD_SECONDS = 1 / 60;
const VOLUME_TIME_CONSTANT_SECONDS = 0.005;

export interface MetronomeEngine {
  start(settings: MetronomeSettings): void;
  /** Lets a sounding click finish and cancels all later ones. */
  stop(): void;
  /** Applies the pattern fields that differ from the last settings, each on its beat or bar. */
  changePattern(settings: MetronomeSettings): void;
  /** Discards pending changes and plays the pattern of `settings` from the next bar. */
  replacePattern(settings: MetronomeSettings): void;
  setVolume(volume: number): void;
  /** Returns the beat that will be current when the display frame being drawn is shown. */
  getBeatPosition(): BeatPosition | null;
}

/**
 * Plays a timeline with one source node for each segment. The last node loops, so a started
 * engine needs no JavaScript. See docs/timing.md.
 */
export function createMetronomeEngine(context: BaseAudioContext): MetronomeEngine {
  const { sampleRate } = context;
  const createClickSource = createClickSourceFactory(context);
  const sourceBySegment = new Map<Segment, AudioBufferSourceNode>();
  const volumeNode = context.createGain();
  volumeNode.connect(context.destination);
  let timeline: Timeline | null = null;

  const toFrames = (seconds: number) => Math.round(seconds * sampleRate);
  const toSeconds = (frames: number) => convertFramesToSeconds(frames, sampleRate);

  function startSource(segment: Segment, source: AudioBufferSourceNode): void {
    source.onEnded = () => {
      // The native event registry holds the callback, and through it the node and its buffer.
      source.onEnded = null;
      sourceBySegment.delete(segment);
    };
    source.connect(volumeNode);
    source.start(toSeconds(segment.start.frame), toSeconds(getStartOffset(segment)));
    sourceBySegment.set(segment, source);
  }

  /** Stops each source before its successor starts, and at `lastFrame` at the latest. */
  function scheduleStops({ segments }: Timeline, lastFrame = Infinity): void {
    segments.forEach((segment, index) => {
      const nextStartFrame = segments[index + 1]?.start.frame ?? Infinity;
      const stopFrame = Math.min(nextStartFrame - toFrames(HANDOVER_GAP_SECONDS), lastFrame);
      if (Number.isFinite(stopFrame)) sourceBySegment.get(segment)?.stop(toSeconds(stopFrame));
    });
  }

  function cancelSourcesOutside({ segments }: Timeline): void {
    for (const [segment, source] of sourceBySegment) {
      if (segments.includes(segment)) continue;
      // No disconnect(): the native engine frees a node only after rendering it to its end.
      source.stop();
      source.onEnded = null;
      sourceBySegment.delete(segment);
    }
  }

  /**
   * Rendering a buffer takes time in which the audio clock advances, so this plans again after
   * rendering, until the plan for the current frame needs no further buffer.
   */
  function prepareTimeline(planTimeline: (currentFrame: number) => Timeline) {
    const sourceByBuffer = new Map<string, AudioBufferSourceNode>();
    for (;;) {
      const plannedTimeline = planTimeline(getCurrentFrame(context));
      const renderedCount = sourceByBuffer.size;
      const additions = plannedTimeline.segments
        .filter((segment) => !timeline?.segments.includes(segment))
        .map((segment) => {
          const key = JSON.stringify(segment.buffer);
          const source = sourceByBuffer.get(key) ?? createClickSource(segment.buffer);
          sourceByBuffer.set(key, source);
          return { segment, source };
        });
      if (sourceByBuffer.size === renderedCount) return { plannedTimeline, additions };
    }
  }

  function scheduleTimeline(planTimeline: (currentFrame: number) => Timeline): void {
    const { plannedTimeline, additions } = prepareTimeline(planTimeline);
    timeline = plannedTimeline;
    cancelSourcesOutside(timeline);
    for (const { segment, source } of additions) startSource(segment, source);
    scheduleStops(timeline);

    // A source that was started late plays off the grid, so hand over again on the next beat.
    const currentFrame = getCurrentFrame(context);
    if (additions.some(({ segment }) => segment.start.frame < currentFrame)) {
      applyEdit({ type: 'change', changes: {} });
    }
  }

  function applyEdit(edit: TimelineEdit): void {
    const currentTimeline = timeline;
    if (currentTimeline) scheduleTimeline((frame) => editTimeline(currentTimeline, edit, frame));
  }

  return {
    start(settings) {
      volumeNode.gain.setValueAtTime(settings.volume, context.currentTime);
      scheduleTimeline((frame) =>
        createTimeline(settings, frame + toFrames(START_LEAD_SECONDS), sampleRate),
      );
    },
    stop() {
      if (!timeline) return;
      const earliestFrame = getCurrentFrame(context) + toFrames(STOP_LEAD_SECONDS);
      scheduleStops(timeline, getNextSilentFrame(timeline, earliestFrame));
      for (const source of sourceBySegment.values()) source.onEnded = null;
      sourceBySegment.clear();
      timeline = null;
    },
    changePattern(settings) {
      if (!timeline) return;
      const changes = diffPatterns(getFinalPattern(timeline), settings);
      if (Object.keys(changes).length > 0) applyEdit({ type: 'change', changes });
    },
    replacePattern(settings) {
      applyEdit({ type: 'replace', pattern: settings });
    },
    setVolume(volume) {
      if (!timeline) return;
      volumeNode.gain.setTargetAtTime(volume, context.currentTime, VOLUME_TIME_CONSTANT_SECONDS);
    },
    getBeatPosition: () =>
      timeline &&
      getBeatPosition(timeline, getCurrentFrame(context) + toFrames(DISPLAY_LEAD_SECONDS)),
  };
}
