import {
  DEFAULT_CHANNELS,
  hasLayers,
  listLayers,
  replaceLayers,
  SOUND_NAMES,
  updateChannel,
  type Channel,
  type Channels,
  type Layer,
  type SoundId,
} from '@tactwell/core/mixer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AUDIO_START_ERROR_MESSAGE } from '@/services/audio/audioSession';
import { logFailure } from '@/services/logging';
import { createMixerEngine, type MixerEngine } from '@/services/mixer/mixerEngine';
import type { StoreDependencies } from '../StoreDependencies';
import type { SleepTimerStore } from './sleepTimerStore';

interface MixerState {
  channels: Channels;
  /** `interrupted` is a pause by the audio session. Playing again from it spends no use. */
  status: 'stopped' | 'starting' | 'playing' | 'interrupted';
}

interface MixerActions {
  startPlayback: () => Promise<void>;
  /** The sleep timer keeps running. */
  stopPlayback: () => void;
  changeChannel: (soundId: SoundId, changes: Partial<Channel>) => void;
  loadLayers: (layers: readonly Layer[]) => void;
}

export type MixerStore = StoreApi<MixerState & MixerActions>;

export function createMixerStore(
  dependencies: StoreDependencies,
  sleepTimer: SleepTimerStore,
): MixerStore {
  const { audioSession, services, toast, usage } = dependencies;
  const { setTimer, getRemainingSeconds } = sleepTimer.getState();
  let engine: MixerEngine | undefined;
  let sleepTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore((set, get) => {
    const audioClient = audioSession.registerClient('mixer', {
      onInterrupt() {
        engine?.stop();
        set({ status: 'interrupted' });
      },
      onResume() {
        if (getRemainingSeconds() === 0) handleTimerEnded();
        else void get().startPlayback();
      },
    });
    sleepTimer.subscribe(scheduleTimerEnd);

    function getEngine(): MixerEngine {
      engine ??= createMixerEngine(audioSession.getContext(), {
        resolveAudioAsset: services.resolveAudioAsset,
        onDecodeError: handleDecodeError,
        onFadeEnded: handleTimerEnded,
      });
      return engine;
    }

    /** Resolves with whether the engine started. */
    async function startEngine(): Promise<boolean> {
      const previousStatus = get().status;
      set({ status: 'starting' });
      try {
        const isActive = await audioClient.activate();
        await getEngine().waitForFirstSound();
        if (!isActive || get().status !== 'starting') return false;

        getEngine().start(getRemainingSeconds());
        set({ status: 'playing' });
        return true;
      } catch (error) {
        logFailure('start the mix', error);
        get().stopPlayback();
        set({ status: previousStatus });
        toast.getState().showError(AUDIO_START_ERROR_MESSAGE);
        return false;
      }
    }

    function applyChannels(channels: Channels) {
      const layers = listLayers(channels);
      set({ channels });
      getEngine().setLayers(layers);
      if (layers.length === 0) get().stopPlayback();
      audioClient.setNotificationText({
        title: 'Noise',
        subtitle: layers.map(({ soundId }) => SOUND_NAMES[soundId]).join(', '),
      });
    }

    function handleDecodeError(soundId: SoundId, error: unknown) {
      logFailure(`decode sound "${soundId}"`, error);
      get().changeChannel(soundId, { isOn: false });
      toast.getState().showError(`Couldn’t load ${SOUND_NAMES[soundId]}. Turn it on to try again.`);
    }

    function scheduleTimerEnd() {
      const seconds = getRemainingSeconds();
      engine?.setRemainingSeconds(seconds);
      // The engine reports no end while paused. Android delays this timeout in the background,
      // so each start checks the deadline too.
      clearTimeout(sleepTimeout);
      if (seconds !== null) sleepTimeout = setTimeout(handleTimerEnded, seconds * 1000);
    }

    function handleTimerEnded() {
      get().stopPlayback();
      setTimer(null);
    }

    return {
      channels: DEFAULT_CHANNELS,
      status: 'stopped',

      async startPlayback() {
        if (getRemainingSeconds() === 0) handleTimerEnded();
        const { status, channels } = get();
        if (status === 'starting' || status === 'playing' || !hasLayers(channels)) return;

        if (status === 'interrupted') {
          await startEngine();
          return;
        }
        const reservation = usage.getState().reserveUse('noise');
        if (reservation && !(await startEngine())) reservation.refund();
      },

      stopPlayback() {
        if (get().status === 'stopped') return;
        engine?.stop();
        set({ status: 'stopped' });
        audioClient.deactivate();
      },

      changeChannel: (soundId, changes) =>
        applyChannels(updateChannel(get().channels, soundId, changes)),

      loadLayers: (layers) => applyChannels(replaceLayers(get().channels, layers)),
    };
  });
}
