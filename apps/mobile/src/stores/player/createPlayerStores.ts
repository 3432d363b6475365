import type { createLibraryStores } from '../library/createLibraryStores';
import type { StoreDependencies } from '../StoreDependencies';
import { createPlayerStore } from './playerStore';

export function createPlayerStores(
  _dependencies: StoreDependencies,
  _libraryStores: ReturnType<typeof createLibraryStores>,
) {
  return { player: createPlayerStore() };
}
