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
import { createFreeReservation, type UseReservation } from '../plan/usageStore';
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
  /** The use of the start in progress. Stopping refunds it and cancels that start. */
  let pendingReservation: UseReservation | undefined;
  /** True from the first sound until `stopPlayback`. One use covers all of that time. */
  let hasSounded = false;

  return createStore((set, get) => {
    const audioClient = audioSession.registerClient('mixer', {
      onInterrupt: stopEngine,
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

    async function startEngine(reservation: UseReservation) {
      pendingReservation = reservation;
      set({ status: 'starting' });
      try {
        const isActive = await audioClient.activate();
        await getEngine().waitForFirstSound();
        if (!isActive || pendingReservation !== reservation) return;

        getEngine().start(getRemainingSeconds());
        pendingReservation = undefined;
        hasSounded = true;
        set({ status: 'playing' });
      } catch (error) {
        logFailure('start the mix', error);
        stopEngine();
        audioClient.deactivate();
        toast.getState().showError(AUDIO_START_ERROR_MESSAGE);
      }
    }

    function stopEngine() {
      pendingReservation?.refund();
      pendingReservation = undefined;
      engine?.stop();
      set({ status: hasSounded ? 'interrupted' : 'stopped' });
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

        const reservation = hasSounded
          ? createFreeReservation()
          : usage.getState().reserveUse('noise');
        if (reservation) await startEngine(reservation);
      },

      stopPlayback() {
        hasSounded = false;
        stopEngine();
        audioClient.deactivate();
      },

      changeChannel: (soundId, changes) =>
        applyChannels(updateChannel(get().channels, soundId, changes)),

      loadLayers: (layers) => applyChannels(replaceLayers(get().channels, layers)),
    };
  });
}
