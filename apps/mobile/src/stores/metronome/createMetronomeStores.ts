import type { StoreDependencies } from '../StoreDependencies';
import { createMetronomeStore } from './metronomeStore';
import { createPresetStore } from './presetStore';

export function createMetronomeStores(dependencies: StoreDependencies) {
  const metronome = createMetronomeStore(dependencies);
  return { metronome, presets: createPresetStore(dependencies, metronome) };
}
