import { MAX_PRESET_NAME_LENGTH, type PresetSlot } from '@tactwell/core/presets';
import { NameDialog } from '@/components/overlay/NameDialog';
import { useAppStore } from '@/hooks/useAppStore';

export function SavePresetDialog({ slot }: { slot: PresetSlot }) {
  const savePreset = useAppStore('presets', (state) => state.savePreset);
  return (
    <NameDialog
      title="New preset"
      maxLength={MAX_PRESET_NAME_LENGTH}
      onSave={(name) => savePreset(slot, name)}
    />
  );
}
