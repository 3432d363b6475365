import Music from 'lucide-react-native/icons/music';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { CappedFontScale, Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { formatSongCount } from '@/stores/library/songCount';
import { spacing } from '@/theme/tokens';
import { ImportButton } from './ImportButton';
import { ScanButton } from './ScanButton';
import { SongList } from './SongList';
import { SortButton } from './SortButton';

export function SongLibrary() {
  const isLoaded = useAppStore('library', (state) => state.isLoaded);
  const songCount = useAppStore('library', (state) => state.songsById.size);

  if (!isLoaded) {
    return <Spinner label="Loading songs" style={styles.spinner} />;
  }

  if (songCount === 0) {
    return (
      <EmptyState
        icon={Music}
        title="No songs yet"
        message="Find the music already on this phone, or bring in your own files."
      >
        <ScanButton variant="primary" size="large" />
        <ImportButton size="large" />
      </EmptyState>
    );
  }

  return (
    <>
      <CappedFontScale>
        {' '}
        <View style={[styles.row, styles.actions]}>
          <ScanButton variant="outlined" style={styles.action} />
          <ImportButton variant="outlined" style={styles.action} />
        </View>
        <View style={styles.row}>
          <Text variant="detail" color="textSecondary" tabular>
            {formatSongCount(songCount)}
          </Text>
          <SortButton />
        </View>
      </CappedFontScale>
      <SongList />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
  },
  actions: { marginVertical: spacing.xs },
  action: { flex: 1 },
});
