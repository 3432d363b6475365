import { MAX_PRESET_NAME_LENGTH, type Preset } from '@tactwell/core/presets';
import Pencil from 'lucide-react-native/icons/pencil';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { ClickOptionsSummary } from '@/components/metronome/ClickOptionsSummary';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { NameDialog } from '@/components/overlay/NameDialog';
import { useCurrentOverlay } from '@/components/overlay/OverlayContext';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetMenuItem } from '@/components/overlay/SheetMenuItem';
import { useOverlaySubmit } from '@/components/overlay/useOverlaySubmit';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { usePresetStatus } from './usePresetStatus';

export function PresetSheet({ preset }: { preset: Preset }) {
  const { id, name, settings } = preset;
  const { loadPreset, updatePreset, renamePreset, deletePreset } = useStores().presets.getState();
  const { isEdited } = usePresetStatus(preset);
  const { closeOverlay } = useCurrentOverlay();
  const submitAction = useOverlaySubmit();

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
      <SheetMenuItem
        label="Rename"
        icon={Pencil}
        dialog={
          <NameDialog
            title="Rename preset"
            initialName={name}
            maxLength={MAX_PRESET_NAME_LENGTH}
            onSave={(newName) => renamePreset(id, newName)}
          />
        }
      />
      <SheetMenuItem
        label="Delete"
        icon={Trash}
        color="error"
        dialog={
          <ConfirmDialog
            title="Delete preset?"
            message={`“${name}” will be deleted. Your current settings stay as they are.`}
            confirmLabel="Delete"
            onConfirm={() => deletePreset(id)}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.md, marginBottom: spacing.md },
});
