import { removeById, updateById } from '@tactwell/core/collections';
import { mixesRecord, type Layer, type Mix } from '@tactwell/core/mixer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from '../StoreDependencies';

interface SavedMixState {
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
  const record = records.open(mixesRecord);
  const getTimestamp = () => services.getCurrentDate().toISOString();

  return createStore((set) => {
    async function updateList(getNextList: (mixes: Mix[]) => Mix[]): Promise<boolean> {
      const { isSaved, value: mixes } = await record.update(getNextList);
      set({ mixes });
      return isSaved;
    }

    return {
      mixes: [],

      async hydrate() {
        const { value: mixes } = await record.load();
        set({ mixes });
      },

      async saveMix(name, layers) {
        const createdAt = getTimestamp();
        const mix = { id: services.createId(), name, layers, createdAt, updatedAt: createdAt };
        const isSaved = await updateList((mixes) => [mix, ...mixes]);
        // On a small phone the new row is outside the viewport.
        if (isSaved) toast.getState().showSuccess('Mix saved');
        return isSaved;
      },

      renameMix: (id, name) =>
        updateList((mixes) => updateById(mixes, id, { name, updatedAt: getTimestamp() })),

      deleteMix: (id) => updateList((mixes) => removeById(mixes, id)),
    };
  });
}
