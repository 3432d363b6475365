import { MAX_PRESET_NAME_LENGTH, type Preset } from '@tactwell/core/presets';
import Save from 'lucide-react-native/icons/save';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { ClickOptionsSummary } from '@/components/metronome/ClickOptionsSummary';
import { useCurrentOverlay } from '@/components/overlay/OverlayContext';
import { RenameDeleteMenuItems } from '@/components/overlay/RenameDeleteMenuItems';
import { Sheet } from '@/components/overlay/Sheet';
import { useOverlaySubmit } from '@/components/overlay/useOverlaySubmit';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { usePresetStatus } from './usePresetStatus';

export function PresetSheet({ preset }: { preset: Preset }) {
  const { id, name, settings } = preset;
  const loadPreset = useAppStore('presets', (state) => state.loadPreset);
  const updatePreset = useAppStore('presets', (state) => state.updatePreset);
  const renamePreset = useAppStore('presets', (state) => state.renamePreset);
  const deletePreset = useAppStore('presets', (state) => state.deletePreset);
  const { isEdited } = usePresetStatus(preset);
  const { closeOverlay } = useCurrentOverlay();
  const { submitAction } = useOverlaySubmit();

  function handleRevert() {
    loadPreset(preset);
    closeOverlay();
  }

  return (
    <Sheet title={name}>
      <View style={styles.settings}>
        <Text color="textSecondary" tabular>
          Saved at {settings.bpm} BPM
        </Text>
        <ClickOptionsSummary options={settings} isCompact />
      </View>
      {isEdited && (
        <>
          <ListRow
            label="Update"
            icon={Save}
            onPress={() => submitAction(() => updatePreset(id))}
          />
          <ListRow label="Revert" icon={Undo2} onPress={handleRevert} />
        </>
      )}
      <RenameDeleteMenuItems
        itemType="preset"
        name={name}
        maxNameLength={MAX_PRESET_NAME_LENGTH}
        onRename={(newName) => renamePreset(id, newName)}
        onDelete={() => deletePreset(id)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.md, marginBottom: spacing.md },
});
