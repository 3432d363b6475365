import type { createLibraryStores } from '../library/createLibraryStores';
import type { StoreDependencies } from '../StoreDependencies';
import { createPlayerStore } from './playerStore';

export function createPlayerStores(
  dependencies: StoreDependencies,
  { library }: ReturnType<typeof createLibraryStores>,
) {
  return { player: createPlayerStore(dependencies, library) };
}
