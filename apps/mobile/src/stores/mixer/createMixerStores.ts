import type { StoreDependencies } from '../StoreDependencies';
import { createMixerStore } from './mixerStore';
import { createSavedMixStore } from './savedMixStore';
import { createSleepTimerStore } from './sleepTimerStore';

export function createMixerStores(dependencies: StoreDependencies) {
  const sleepTimer = createSleepTimerStore(dependencies);
  return {
    sleepTimer,
    mixer: createMixerStore(dependencies, sleepTimer),
    savedMixes: createSavedMixStore(dependencies),
  };
}
