import type { Stores } from './createStores';

/** The optional launch actions of a store. Neither may reject. */
interface HydrationActions {
  /** Loads small records. The first screen waits for it. */
  hydrate?: () => Promise<void>;
  /** Does slow work, such as reading the song library. It runs after the first screen is shown. */
  hydrateDeferred?: () => Promise<void>;
}

export async function hydrateStores(stores: Stores, action: keyof HydrationActions): Promise<void> {
  const states = Object.values(stores).map((store) => store.getState() as HydrationActions);
  await Promise.all(states.map(async (state) => state[action]?.()));
}
