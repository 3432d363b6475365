import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Stores } from '@/stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns the stores without subscribing: for actions, and for state read in event handlers. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext');
  return stores;
}

/** Subscribes to one store. `selector` must return a primitive or a stored reference. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[name], selector);
}
