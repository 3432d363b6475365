import { removeById, updateById } from '@tactwell/core/collections';
import {
  addPreset,
  loadedPresetIdRecord,
  presetsRecord,
  type Preset,
  type PresetSlot,
} from '@tactwell/core/presets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from '../StoreDependencies';
import type { MetronomeStore } from './metronomeStore';

interface PresetState {
  presets: Preset[];
  loadedPresetId: string | null;
}

/** Each action that writes resolves with whether it was saved. If not, nothing changes. */
interface PresetActions {
  hydrate: () => Promise<void>;
  loadPreset: (preset: Preset) => void;
  /** Saves the metronome's current settings in the free `slot`. */
  savePreset: (slot: PresetSlot, name: string) => Promise<boolean>;
  /** Overwrites the preset's settings with the metronome's current ones. */
  updatePreset: (id: string) => Promise<boolean>;
  renamePreset: (id: string, name: string) => Promise<boolean>;
  deletePreset: (id: string) => Promise<boolean>;
}

export type PresetStore = StoreApi<PresetState & PresetActions>;

export function createPresetStore(
  { records, services }: StoreDependencies,
  metronome: MetronomeStore,
): PresetStore {
  const listRecord = records.open(presetsRecord);
  const loadedIdRecord = records.open(loadedPresetIdRecord);

  return createStore((set, get) => {
    async function updateList(getNextList: (presets: Preset[]) => Preset[]): Promise<boolean> {
      const { isSaved, value: presets } = await listRecord.update(getNextList);
      set({ presets });
      return isSaved;
    }

    function markLoaded(loadedPresetId: string) {
      set({ loadedPresetId });
      void loadedIdRecord.save(loadedPresetId);
    }

    return {
      presets: [],
      loadedPresetId: null,

      async hydrate() {
        const [list, loadedId] = await Promise.all([listRecord.load(), loadedIdRecord.load()]);
        set({ presets: list.value, loadedPresetId: loadedId.value });
      },

      loadPreset({ id, settings }) {
        metronome.getState().replaceSettings(settings);
        markLoaded(id);
      },

      async savePreset(slot, name) {
        const { settings } = metronome.getState();
        const preset = { id: services.createId(), slot, name, settings };
        const isSaved = await updateList((presets) => addPreset(presets, preset));
        if (get().presets.includes(preset)) markLoaded(preset.id);
        return isSaved;
      },

      updatePreset(id) {
        const { settings } = metronome.getState();
        return updateList((presets) => updateById(presets, id, { settings }));
      },

      renamePreset: (id, name) => updateList((presets) => updateById(presets, id, { name })),
      deletePreset: (id) => updateList((presets) => removeById(presets, id)),
    };
  });
}
