import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OfflineAudioContext } from 'node-web-audio-api';
import type { AudioContext } from 'react-native-audio-api';
import { copySamples } from './decodeWav.ts';
import { createOfflineGain } from './offlineGain.ts';

interface ScheduledSource {
  endSeconds: number;
  hasEnded: boolean;
  commitStop: () => void;
  dispatchEnded: () => void;
}

/**
 * An offline context with react-native-audio-api's interface and a manual clock. Code schedules on
 * it as it would in real time, and `renderSamples` then returns everything that would have played.
 * As on a phone, a start in the past plays late, and a stop can be moved until it takes effect.
 */
export function createOfflineAudio({ sampleRate = 48_000, durationSeconds = 1 } = {}) {
  const offlineContext = new OfflineAudioContext(
    1,
    Math.round(durationSeconds * sampleRate),
    sampleRate,
  );
  const sources: ScheduledSource[] = [];

  function createBufferSource() {
    const node = offlineContext.createBufferSource();
    const startNode = node.start.bind(node);
    const stopNode = node.stop.bind(node);
    let stopSeconds: number | undefined;

    const source: ScheduledSource = {
      endSeconds: Infinity,
      hasEnded: false,
      // node-web-audio-api accepts only one stop() for each node.
      commitStop: () => stopSeconds !== undefined && stopNode(stopSeconds),
      dispatchEnded: () => adaptedNode.onEnded?.(),
    };

    const adaptedNode = Object.assign(node, {
      onEnded: null as (() => void) | null,
      start(when = 0, offset = 0) {
        const startSeconds = Math.max(when, context.currentTime);
        if (!node.loop) source.endSeconds = startSeconds + (node.buffer?.duration ?? 0) - offset;
        sources.push(source);
        startNode(startSeconds, offset);
      },
      stop(when = 0) {
        if (source.hasEnded) return;
        stopSeconds = Math.max(when, context.currentTime);
        source.endSeconds = stopSeconds;
      },
    });
    return adaptedNode;
  }

  /** Vitest imports an asset as its path from the repository root. */
  async function decodeAudioData(assetUrl: string) {
    const bytes = await readFile(join(import.meta.dirname, '../..', assetUrl));
    return offlineContext.decodeAudioData(new Uint8Array(bytes).buffer);
  }

  function setState(state: string): Promise<void> {
    context.state = state;
    return Promise.resolve();
  }

  const context = {
    sampleRate,
    currentTime: 0,
    state: 'suspended',
    destination: offlineContext.destination,
    createBuffer: offlineContext.createBuffer.bind(offlineContext),
    createGain: () => createOfflineGain(offlineContext),
    createWaveShaper: offlineContext.createWaveShaper.bind(offlineContext),
    createBufferSource,
    decodeAudioData,
    resume: () => setState('running'),
    suspend: () => setState('suspended'),
  };

  return {
    context: context as unknown as AudioContext,

    advanceClockTo(seconds: number): void {
      context.currentTime = seconds;
      for (const source of sources) {
        if (source.hasEnded || source.endSeconds > seconds) continue;
        source.hasEnded = true;
        source.dispatchEnded();
      }
    },

    /** Counts the sources that have no end scheduled. */
    countEndlessSources: () => sources.filter(({ endSeconds }) => endSeconds === Infinity).length,

    async renderSamples(): Promise<Float32Array> {
      for (const source of sources) source.commitStop();
      return copySamples(await offlineContext.startRendering());
    },
  };
}
