import { needsAudioContext, type AudioSessionState } from '@tactwell/core/audioSession';
import pLimit from 'p-limit';
import type { AudioContext } from 'react-native-audio-api';
import { waitForAudioTime } from './audioClock';
import type { AudioPlatform } from './AudioPlatform';

/** How long the context keeps rendering after its last client stops, so that fades can finish. */
export const DRAIN_SECONDS = 0.1;

/** Starts and stops the app's one audio context and the platform's session. */
export function createAudioOutput(platform: AudioPlatform, getState: () => AudioSessionState) {
  const enqueue = pLimit(1);
  let context: AudioContext | undefined;
  let isContextRunning = false;
  let resumeCount = 0;

  // Created on first use, because opening the app must not open an audio stream.
  function getContext(): AudioContext {
    context ??= platform.createContext();
    return context;
  }

  function acquire(): Promise<void> {
    return enqueue(async () => {
      await platform.setSessionActive(true);
      if (needsAudioContext(getState())) {
        isContextRunning = true;
        resumeCount++;
        await getContext().resume();
      }
    });
  }

  /** Releases whatever the current state does not need. */
  async function releaseUnused(): Promise<void> {
    if (needsAudioContext(getState())) return;
    const resumeCountBeforeDrain = resumeCount;
    if (context?.state === 'running') await waitForAudioTime(context, DRAIN_SECONDS);

    await enqueue(async () => {
      const state = getState();
      // A client that started meanwhile gets a drain and a release of its own.
      if (needsAudioContext(state) || resumeCount !== resumeCountBeforeDrain) return;
      if (isContextRunning) {
        isContextRunning = false;
        await context?.suspend();
      }
      // The recorder library configures the session itself, so it is inactive while recording too.
      if (!state.activeClients.includes('player')) await platform.setSessionActive(false);
    });
  }

  return { getContext, acquire, releaseUnused };
}
