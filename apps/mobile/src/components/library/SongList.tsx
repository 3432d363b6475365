import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { Song } from '@tactwell/core/library';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { SongRow } from './SongRow';

// Otherwise the list follows its first visible song to wherever a sort or a rename moves it.
const SCROLL_ANCHORING = { disabled: true };

const renderSong: ListRenderItem<Song> = ({ item }) => <SongRow song={item} />;

export function SongList() {
  const songs = useAppStore('library', (state) => state.sortedSongs);
  const sort = useAppStore('library', (state) => state.sort);
  const list = useRef<FlashListRef<Song>>(null);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [sort]);

  // Rows are keyed by index, so that their focus order matches their position after a sort.
  return (
    <FlashList
      ref={list}
      testID="song-list"
      data={songs}
      renderItem={renderSong}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.block, paddingBottom: spacing.md },
});
