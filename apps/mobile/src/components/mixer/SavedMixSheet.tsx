import { MAX_MIX_NAME_LENGTH, type Mix } from '@tactwell/core/mixer';
import { StyleSheet } from 'react-native';
import { RenameDeleteMenuItems } from '@/components/overlay/RenameDeleteMenuItems';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { formatLayers } from './formatLayers';

export function SavedMixSheet({ mix: { id, name, layers } }: { mix: Mix }) {
  const renameMix = useAppStore('savedMixes', (state) => state.renameMix);
  const deleteMix = useAppStore('savedMixes', (state) => state.deleteMix);

  return (
    <Sheet title={name}>
      <Text color="textSecondary" style={styles.summary}>
        {formatLayers(layers)}
      </Text>
      <RenameDeleteMenuItems
        itemType="mix"
        name={name}
        maxNameLength={MAX_MIX_NAME_LENGTH}
        onRename={(newName) => renameMix(id, newName)}
        onDelete={() => deleteMix(id)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
});
