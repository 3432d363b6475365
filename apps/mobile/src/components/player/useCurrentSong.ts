import type { Song } from '@tactwell/core/library';
import { useAppStore } from '@/hooks/useAppStore';

export function useCurrentSong(): Song | undefined {
  const songId = useAppStore('player', (state) => state.currentSongId);
  return useAppStore('library', (state) =>
    songId === null ? undefined : state.songsById.get(songId),
  );
}
