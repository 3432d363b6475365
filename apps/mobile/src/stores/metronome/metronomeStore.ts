import {
  clampBpm,
  DEFAULT_METRONOME_SETTINGS,
  formatTimeSignature,
  metronomeSettingsRecord,
  type BeatPosition,
  type MetronomeSettings,
} from '@tactwell/core/metronome';
import throttle from 'throttleit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AUDIO_START_ERROR_MESSAGE } from '@/services/audio/audioSession';
import { logFailure } from '@/services/logging';
import { createMetronomeEngine, type MetronomeEngine } from '@/services/metronome/metronomeEngine';
import type { UseReservation } from '../plan/usageStore';
import type { StoreDependencies } from '../StoreDependencies';

const COMMIT_INTERVAL_MS = 250;

interface MetronomeState {
  settings: MetronomeSettings;
  status: 'stopped' | 'starting' | 'playing';
}

interface MetronomeActions {
  hydrate: () => Promise<void>;
  startPlayback: () => Promise<void>;
  stopPlayback: () => void;
  changeSettings: (changes: Partial<MetronomeSettings>) => void;
  /** Like `changeSettings` for a drag or a hold: commits are throttled until `commitSettings`. */
  adjustSettings: (changes: Partial<MetronomeSettings>) => void;
  /** Adds `bpmDelta` to the tempo, within its limits, through `adjustSettings`. */
  stepTempo: (bpmDelta: number) => void;
  /** Passes the current settings to the engine, the notification and storage. */
  commitSettings: () => void;
  /** Replaces all settings. A running metronome switches to them on its next bar. */
  replaceSettings: (settings: MetronomeSettings) => void;
  /** Reads the audio clock. The beat is not store state, so that it re-renders no subscriber. */
  getBeatPosition: () => BeatPosition | null;
}

export type MetronomeStore = StoreApi<MetronomeState & MetronomeActions>;

export function createMetronomeStore(dependencies: StoreDependencies): MetronomeStore {
  const { audioSession, records, toast, usage } = dependencies;
  const settingsRecord = records.open(metronomeSettingsRecord);
  let engine: MetronomeEngine | undefined;
  /** The use of the start in progress. Stopping refunds it and cancels that start. */
  let pendingReservation: UseReservation | undefined;

  return createStore((set, get) => {
    const audioClient = audioSession.registerClient('metronome', { onInterrupt: stopEngine });
    const commitSettingsThrottled = throttle(commitSettings, COMMIT_INTERVAL_MS);

    async function startEngine(reservation: UseReservation) {
      pendingReservation = reservation;
      set({ status: 'starting' });
      try {
        updateNotification();
        const isActive = await audioClient.activate();
        if (!isActive || pendingReservation !== reservation) return;

        engine ??= createMetronomeEngine(audioSession.getContext());
        engine.start(get().settings);
        pendingReservation = undefined;
        set({ status: 'playing' });
      } catch (error) {
        logFailure('start the metronome', error);
        get().stopPlayback();
        toast.getState().showError(AUDIO_START_ERROR_MESSAGE);
      }
    }

    function stopEngine() {
      pendingReservation?.refund();
      pendingReservation = undefined;
      engine?.stop();
      set({ status: 'stopped' });
    }

    function updateNotification() {
      const { settings } = get();
      audioClient.setNotificationText({
        title: 'Metronome',
        subtitle: `${settings.bpm} BPM in ${formatTimeSignature(settings)}`,
      });
    }

    function mergeSettings(changes: Partial<MetronomeSettings>) {
      set({ settings: { ...get().settings, ...changes } });
      if (changes.volume !== undefined) engine?.setVolume(changes.volume);
    }

    function commitSettings() {
      engine?.changePattern(get().settings);
      updateNotification();
      void settingsRecord.save(get().settings);
    }

    return {
      settings: DEFAULT_METRONOME_SETTINGS,
      status: 'stopped',

      async hydrate() {
        const { value: settings } = await settingsRecord.load();
        set({ settings });
      },

      async startPlayback() {
        if (get().status !== 'stopped') return;
        const reservation = usage.getState().reserveUse('metronome');
        if (reservation) await startEngine(reservation);
      },

      stopPlayback() {
        stopEngine();
        audioClient.deactivate();
      },

      changeSettings(changes) {
        mergeSettings(changes);
        commitSettings();
      },

      adjustSettings(changes) {
        mergeSettings(changes);
        commitSettingsThrottled();
      },

      stepTempo(bpmDelta) {
        get().adjustSettings({ bpm: clampBpm(get().settings.bpm + bpmDelta) });
      },

      commitSettings,

      replaceSettings(settings) {
        engine?.replacePattern(settings);
        get().changeSettings(settings);
      },

      getBeatPosition: () => engine?.getBeatPosition() ?? null,
    };
  });
}
