import type { StoreDependencies } from '../StoreDependencies';

export function createMixerStores(_dependencies: StoreDependencies) {
  return {};
}
