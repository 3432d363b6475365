import { createSleepTimer, getRemainingSeconds, type SleepTimer } from '@tactwell/core/mixer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from '../StoreDependencies';

interface SleepTimerState {
  timer: SleepTimer | null;
}

interface SleepTimerActions {
  /** Replaces any running timer. Null turns it off. */
  setTimer: (minutes: number | null) => void;
  /** Reads the clock. Returns null without a timer. */
  getRemainingSeconds: () => number | null;
}

export type SleepTimerStore = StoreApi<SleepTimerState & SleepTimerActions>;

/** Holds the deadline. The mixer store acts on it. */
export function createSleepTimerStore({ services }: StoreDependencies): SleepTimerStore {
  const { getCurrentDate } = services;

  return createStore((set, get) => ({
    timer: null,

    setTimer(minutes) {
      set({ timer: minutes === null ? null : createSleepTimer(minutes, getCurrentDate()) });
    },

    getRemainingSeconds() {
      const { timer } = get();
      return timer && getRemainingSeconds(timer, getCurrentDate());
    },
  }));
}
