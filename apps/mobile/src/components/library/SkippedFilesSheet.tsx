import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import type { SkipReason } from '@/services/library/copySong';
import type { SkippedFile } from '@/stores/library/songImportStore';
import { spacing } from '@/theme/tokens';

function getSkipMessage(reason: SkipReason): string {
  switch (reason.type) {
    case 'duplicate':
      return 'Already in your library';
    case 'empty':
      return 'The file is empty';
    case 'tooLarge':
      return 'Larger than 2 GB';
    case 'unreadable':
      return 'Damaged, or not a supported audio file';
    case 'unplayable':
      return `This phone can’t play ${reason.formatName ?? 'this kind of'} audio`;
    case 'copyFailed':
      return 'Couldn’t be copied. Check that it’s downloaded and that your phone has free space.';
    case 'saveFailed':
      return 'Couldn’t be saved to your library';
  }
}

export function SkippedFilesSheet({ files }: { files: SkippedFile[] }) {
  return (
    <Sheet title={`Skipped ${files.length} ${files.length === 1 ? 'file' : 'files'}`}>
      {files.map(({ name, reason }, index) => (
        <View key={index} accessible testID="skipped-file" style={styles.row}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {getSkipMessage(reason)}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
