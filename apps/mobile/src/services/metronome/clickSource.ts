import {
  listClicks,
  synthesizeClick,
  type ClickBuffer,
  type ClickSound,
  type ClickVoice,
} from '@tactwell/core/metronome';
import type { AudioBufferSourceNode, BaseAudioContext } from 'react-native-audio-api';
import { createBufferSource } from '../audio/bufferSource';

/** Returns a function that renders a click buffer into a source node that is not yet started. */
export function createClickSourceFactory(context: BaseAudioContext) {
  const samplesByClick = new Map<string, Float32Array<ArrayBuffer>>();

  function getClickSamples(sound: ClickSound, voice: ClickVoice): Float32Array<ArrayBuffer> {
    const key = `${sound}/${voice}`;
    const samples = samplesByClick.get(key) ?? synthesizeClick(sound, voice, context.sampleRate);
    samplesByClick.set(key, samples);
    return samples;
  }

  return function createClickSource(clickBuffer: ClickBuffer): AudioBufferSourceNode {
    // The native source node does not resample, so the buffer uses the context's own rate.
    const buffer = context.createBuffer(1, clickBuffer.frameCount, context.sampleRate);
    for (const { frame, voice } of listClicks(clickBuffer)) {
      buffer.copyToChannel(getClickSamples(clickBuffer.pattern.clickSound, voice), 0, frame);
    }
    return createBufferSource(context, buffer, { loop: clickBuffer.type === 'loop' });
  };
}
