import { areSettingsEqual } from '@tactwell/core/metronome';
import type { Preset } from '@tactwell/core/presets';
import { useAppStore } from '@/hooks/useAppStore';

export function usePresetStatus(preset: Preset) {
  const isLoaded = useAppStore('presets', (state) => state.loadedPresetId === preset.id);
  const matchesSettings = useAppStore('metronome', (state) =>
    areSettingsEqual(state.settings, preset.settings),
  );
  return { isLoaded, isEdited: isLoaded && !matchesSettings };
}
