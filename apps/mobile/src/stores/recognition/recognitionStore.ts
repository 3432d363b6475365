import {
  getNextResult,
  getResultAtStart,
  type ListeningMode,
  type ListeningResult,
} from '@tactwell/core/recognition';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { logFailure } from '@/services/logging';
import type { StoreDependencies } from '../StoreDependencies';
import type { HistoryStore } from './historyStore';
import { createListeningRunner, type RunStatus } from './listeningRunner';

const DOUBLE_TAP_WINDOW_MS = 400;

interface RecognitionState {
  mode: ListeningMode;
  status: RunStatus | 'requestingPermission';
  result: ListeningResult | null;
}

interface RecognitionActions {
  hydrateDeferred: () => Promise<void>;
  /** Choosing the other mode stops listening. */
  selectMode: (mode: ListeningMode) => void;
  /** Resolves when the run has ended. */
  startListening: () => Promise<void>;
  stopListening: () => void;
  /** Starts or stops. The second tap of a double tap is ignored, so it cannot undo the first. */
  toggleListening: () => void;
}

export type RecognitionStore = StoreApi<RecognitionState & RecognitionActions>;

export function selectIsRunning({ status }: RecognitionState): boolean {
  return status === 'listening' || status === 'identifying';
}

export function createRecognitionStore(
  dependencies: StoreDependencies,
  history: HistoryStore,
): RecognitionStore {
  const { permissions, recorder } = dependencies.services;
  const { hasUsesLeft, requestPaywall } = dependencies.usage.getState();
  let lastToggleTimeMs = -Infinity;

  function requestMicrophone(): Promise<boolean> {
    return permissions.requestPermission('microphone').catch((error: unknown) => {
      logFailure('request the microphone permission', error);
      return false;
    });
  }

  return createStore((set, get) => {
    const runner = createListeningRunner(dependencies, history, {
      onStatus: (status) => set({ status }),
      onOutcome: (outcome, mode) => set({ result: getNextResult(get().result, outcome, mode) }),
    });

    return {
      mode: 'once',
      status: 'idle',
      result: null,

      hydrateDeferred: () =>
        recorder
          .deleteAllRecordings()
          .catch((error: unknown) => logFailure('delete leftover samples', error)),

      selectMode(mode) {
        if (mode !== get().mode) runner.stopRun();
        set({ mode });
      },

      async startListening() {
        if (get().status !== 'idle') return;
        if (!hasUsesLeft('recognize')) {
          requestPaywall('recognize');
          return;
        }

        set({ status: 'requestingPermission' });
        if (await requestMicrophone()) {
          set({ result: getResultAtStart(get().result) });
          await runner.startRun(get().mode);
        } else {
          set({ status: 'idle', result: { type: 'microphoneDenied' } });
        }
      },

      stopListening: runner.stopRun,

      toggleListening() {
        if (Math.abs(Date.now() - lastToggleTimeMs) < DOUBLE_TAP_WINDOW_MS) return;
        lastToggleTimeMs = Date.now();
        if (selectIsRunning(get())) runner.stopRun();
        else void get().startListening();
      },
    };
  });
}
