import type { AudioBuffer, AudioBufferSourceNode, BaseAudioContext } from 'react-native-audio-api';

/** Returns a source node that is not yet started. `buffer` must have the context's sample rate. */
export function createBufferSource(
  context: BaseAudioContext,
  buffer: AudioBuffer,
  { loop }: { loop: boolean },
): AudioBufferSourceNode {
  const source = context.createBufferSource();
  source.buffer = buffer;
  if (loop) {
    source.loop = true;
    // Assigning `buffer` sets the native `loopEnd` to a duration that can truncate to one frame
    // short on every repetition. A value past the end is clamped to the exact length.
    source.loopEnd = buffer.duration + 1;
  }
  return source;
}
