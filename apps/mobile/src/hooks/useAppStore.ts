import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Stores } from '@/stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Selects a store's state or action. `selector` must return a primitive or a stored reference. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useAppStore was called outside StoresContext');
  return useStore(stores[name], selector);
}
