import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { RecognitionMatch } from '@tactwell/core/recognition';
import History from 'lucide-react-native/icons/history';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useAppStore } from '@/hooks/useAppStore';
import { HistoryRow } from './HistoryRow';

function renderRow({ item }: ListRenderItemInfo<RecognitionMatch>) {
  // The key keeps a recycled cell from inheriting another row's open swipe.
  return <HistoryRow key={item.id} match={item} />;
}

export function HistoryList() {
  const isLoaded = useAppStore('history', (state) => state.isLoaded);
  const matches = useAppStore('history', (state) => state.matches);

  if (!isLoaded) {
    return <Spinner label="Loading matches" style={styles.spinner} />;
  }
  if (matches.length === 0) {
    return (
      <EmptyState
        icon={History}
        title="No matches yet"
        message="Songs you identify in Recognize will be listed here."
      />
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      // By default, a match that arrives while the list is open would be added out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
