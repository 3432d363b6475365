import type { StoreDependencies } from '../StoreDependencies';

export function createLibraryStores(_dependencies: StoreDependencies) {
  return {};
}
