import type { AudioBuffer, AudioNode, BaseAudioContext } from 'react-native-audio-api';
import { DRAIN_SECONDS } from '../audio/audioOutput';
import { createBufferSource } from '../audio/bufferSource';

/** Ends before the session suspends the context, because only an ended native node is freed. */
const RELEASE_SECONDS = 0.9 * DRAIN_SECONDS;
/** Smooths every gain change. A release falls by 65 dB before the source stops. */
const GAIN_TIME_CONSTANT_SECONDS = RELEASE_SECONDS / 7.5;

interface LayerSourceOptions {
  buffer: AudioBuffer;
  destination: AudioNode;
  stopTime: number;
  /** Called when the source reaches its stop time, unless it was released. */
  onEnded: () => void;
}

export interface LayerSource {
  setGain(gain: number): void;
  setStopTime(time: number): void;
  /** Fades out and stops. */
  release(): void;
}

/** Starts looping `buffer` at a gain of 0. */
export function startLayerSource(
  context: BaseAudioContext,
  { buffer, destination, stopTime, onEnded }: LayerSourceOptions,
): LayerSource {
  const gainNode = context.createGain();
  gainNode.gain.setValueAtTime(0, context.currentTime);
  gainNode.connect(destination);

  const source = createBufferSource(context, buffer, { loop: true });
  source.onEnded = onEnded;
  source.connect(gainNode);
  source.start();
  source.stop(stopTime);

  function setGain(gain: number): void {
    gainNode.gain.setTargetAtTime(gain, context.currentTime, GAIN_TIME_CONSTANT_SECONDS);
  }

  return {
    setGain,
    setStopTime: (time) => source.stop(time),
    release() {
      setGain(0);
      source.onEnded = null;
      source.stop(context.currentTime + RELEASE_SECONDS);
    },
  };
}
