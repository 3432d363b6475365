import type { StoreDependencies } from '../StoreDependencies';
import { createLibraryStore } from './libraryStore';

export function createLibraryStores(dependencies: StoreDependencies) {
  return { library: createLibraryStore(dependencies) };
}
