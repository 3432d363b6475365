import type { StoreDependencies } from '../StoreDependencies';

export function createRecognitionStores(_dependencies: StoreDependencies) {
  return {};
}
