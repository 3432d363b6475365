import { calculateLayerGains, type Layer, type SoundId } from '@tactwell/core/mixer';
import type { BaseAudioContext } from 'react-native-audio-api';
import { startLayerSource, type LayerSource } from './layerSource';
import { createMasterBus, type MasterBus } from './masterBus';
import type { MixerServices } from './MixerServices';
import { SOUND_ASSETS } from './soundAssets';
import { createSoundCache, type SoundCacheOptions } from './soundCache';

/** A scheduled stop can be moved but not cancelled, so without a timer it is a year away. */
const UNLIMITED_SECONDS = 365 * 24 * 60 * 60;

interface MixerEngineOptions extends MixerServices, Pick<SoundCacheOptions, 'onDecodeError'> {
  /** Called when the sleep fade has ended. It comes from the audio thread, not from a timer. */
  onFadeEnded: () => void;
}

/** `remainingSeconds` is the time left on the sleep timer, or null without one. */
export interface MixerEngine {
  /** Applies at once while playing. A new layer joins as soon as it is decoded. */
  setLayers(layers: readonly Layer[]): void;
  /** Resolves when any current layer is decoded, or all have failed. */
  waitForFirstSound(): Promise<void>;
  start(remainingSeconds: number | null): void;
  setRemainingSeconds(remainingSeconds: number | null): void;
  stop(): void;
}

/** Plays one looping source for each layer. Once started it needs no JavaScript. */
export function createMixerEngine(
  context: BaseAudioContext,
  { resolveAudioAsset, onDecodeError, onFadeEnded }: MixerEngineOptions,
): MixerEngine {
  const cache = createSoundCache({ decodeSound, onDecoded: updateSources, onDecodeError });
  const sourceBySound = new Map<SoundId, LayerSource>();
  let gainBySound = new Map<SoundId, number>();
  let masterBus: MasterBus | null = null;

  async function decodeSound(soundId: SoundId) {
    return context.decodeAudioData(await resolveAudioAsset(SOUND_ASSETS[soundId]));
  }

  function calculateEndTime(remainingSeconds: number | null): number {
    return context.currentTime + (remainingSeconds ?? UNLIMITED_SECONDS);
  }

  function startSource(soundId: SoundId): void {
    const buffer = cache.getBuffer(soundId);
    if (!masterBus || !buffer) return;
    const source = startLayerSource(context, {
      buffer,
      destination: masterBus.input,
      stopTime: masterBus.getEndTime(),
      onEnded: handleSourceEnded,
    });
    sourceBySound.set(soundId, source);
  }

  function updateSources(): void {
    for (const [soundId, source] of sourceBySound) {
      if (masterBus && gainBySound.has(soundId)) continue;
      source.release();
      sourceBySound.delete(soundId);
    }
    for (const [soundId, gain] of gainBySound) {
      if (!sourceBySound.has(soundId)) startSource(soundId);
      sourceBySound.get(soundId)?.setGain(gain);
    }
  }

  function stop(): void {
    masterBus = null;
    updateSources();
  }

  function handleSourceEnded(): void {
    stop();
    onFadeEnded();
  }

  return {
    setLayers(layers) {
      gainBySound = calculateLayerGains(layers);
      cache.retainSounds(layers.map(({ soundId }) => soundId));
      updateSources();
    },
    waitForFirstSound: () => cache.waitForFirstSound(),
    start(remainingSeconds) {
      masterBus = createMasterBus(context, calculateEndTime(remainingSeconds));
      updateSources();
    },
    setRemainingSeconds(remainingSeconds) {
      const endTime = calculateEndTime(remainingSeconds);
      masterBus?.setEndTime(endTime);
      for (const source of sourceBySound.values()) source.setStopTime(endTime);
    },
    stop,
  };
}
