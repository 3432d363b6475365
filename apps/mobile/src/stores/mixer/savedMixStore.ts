import { sortNewestFirst } from '@tactwell/core/collections';
import { MIXES_PER_CHUNK, mixesRecord, type Layer, type Mix } from '@tactwell/core/mixer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openChunkedList } from '@/services/records/chunkedList';
import type { StoreDependencies } from '../StoreDependencies';

interface SavedMixState {
  /** Newest first. */
  mixes: Mix[];
}

/** Each action that writes resolves with whether it was saved. If not, nothing changes. */
interface SavedMixActions {
  hydrate: () => Promise<void>;
  /** `layers` must not be empty. */
  saveMix: (name: string, layers: Layer[]) => Promise<boolean>;
  renameMix: (id: string, name: string) => Promise<boolean>;
  deleteMix: (id: string) => Promise<boolean>;
}

export type SavedMixStore = StoreApi<SavedMixState & SavedMixActions>;

export function createSavedMixStore({
  records,
  services,
  toast,
}: StoreDependencies): SavedMixStore {
  const mixList = openChunkedList(records, mixesRecord, MIXES_PER_CHUNK);
  const getTimestamp = () => services.getCurrentDate().getTime();

  return createStore((set) => {
    function publishMixes() {
      set({ mixes: sortNewestFirst(mixList.getItems(), (mix) => mix.createdAt) });
    }

    return {
      mixes: [],

      hydrate: () => mixList.load().then(publishMixes),

      async saveMix(name, layers) {
        const createdAt = getTimestamp();
        const mix = { id: services.createId(), name, layers, createdAt, updatedAt: createdAt };
        const isSaved = await mixList.append([mix]).finally(publishMixes);
        // On a small phone the new row is outside the viewport.
        if (isSaved) toast.getState().showSuccess('Mix saved');
        return isSaved;
      },

      renameMix: (id, name) =>
        mixList.update([id], { name, updatedAt: getTimestamp() }).finally(publishMixes),

      deleteMix: (id) => mixList.remove(id).finally(publishMixes),
    };
  });
}
