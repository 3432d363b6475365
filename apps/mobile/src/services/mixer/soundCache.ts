import type { SoundId } from '@tactwell/core/mixer';
import pLimit from 'p-limit';
import type { AudioBuffer } from 'react-native-audio-api';

export interface SoundCacheOptions {
  decodeSound: (soundId: SoundId) => Promise<AudioBuffer>;
  onDecoded: () => void;
  onDecodeError: (soundId: SoundId, error: unknown) => void;
}

/** Holds the decoded buffers of the sounds that are on, about 4.5 MB each. */
export function createSoundCache({ decodeSound, onDecoded, onDecodeError }: SoundCacheOptions) {
  // Parallel decodes would all finish late. In sequence, the first sound can start early.
  const enqueue = pLimit(1);
  const requestBySound = new Map<SoundId, Promise<AudioBuffer>>();
  const bufferBySound = new Map<SoundId, AudioBuffer>();

  function requestSound(soundId: SoundId): void {
    const request = enqueue(decodeSound, soundId);
    const isCurrent = () => requestBySound.get(soundId) === request;
    requestBySound.set(soundId, request);
    request.then(
      (buffer) => {
        if (!isCurrent()) return;
        bufferBySound.set(soundId, buffer);
        onDecoded();
      },
      (error: unknown) => {
        if (isCurrent()) onDecodeError(soundId, error);
      },
    );
  }

  return {
    /** Starts decoding those of `soundIds` that are new, and releases all other sounds. */
    retainSounds(soundIds: readonly SoundId[]): void {
      for (const soundId of requestBySound.keys()) {
        if (soundIds.includes(soundId)) continue;
        requestBySound.delete(soundId);
        bufferBySound.delete(soundId);
      }
      soundIds.filter((soundId) => !requestBySound.has(soundId)).forEach(requestSound);
    },

    getBuffer: (soundId: SoundId) => bufferBySound.get(soundId),

    async waitForFirstSound(): Promise<void> {
      // Each failure has gone to `onDecodeError` already.
      await Promise.allSettled([Promise.any([...requestBySound.values()])]);
    },
  };
}
