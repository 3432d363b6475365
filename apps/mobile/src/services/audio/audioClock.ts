import type { BaseAudioContext } from 'react-native-audio-api';
import { createBufferSource } from './bufferSource';

export function getCurrentFrame(context: BaseAudioContext): number {
  return Math.round(context.currentTime * context.sampleRate);
}

/** The native engine truncates a time to a frame, so the plain quotient can be one frame early. */
export function convertFramesToSeconds(frames: number, sampleRate: number): number {
  return (frames / sampleRate) * (1 + Number.EPSILON);
}

/**
 * Resolves once `context` has rendered `seconds` more. It waits on both clocks, because Android
 * pauses JavaScript timers in the background and iOS pauses the audio clock during a call.
 */
export function waitForAudioTime(context: BaseAudioContext, seconds: number): Promise<void> {
  return new Promise((resolve) => {
    const { sampleRate } = context;
    const buffer = context.createBuffer(1, Math.ceil(seconds * sampleRate), sampleRate);
    const silence = createBufferSource(context, buffer, { loop: false });
    // The timer's closure also keeps the node referenced, without which its event is never sent.
    const timer = setTimeout(handleElapsed, 2 * seconds * 1000);
    function handleElapsed() {
      clearTimeout(timer);
      silence.onEnded = null;
      resolve();
    }

    silence.onEnded = handleElapsed;
    silence.connect(context.destination);
    silence.start();
  });
}
