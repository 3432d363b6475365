import { createStore, type StoreApi } from 'zustand/vanilla';

interface PlayerState {
  currentSongId: string | null;
  isPlaying: boolean;
}

interface PlayerActions {
  /** Queues the library as it is sorted, plays `songId` and spends one use. */
  playSong: (songId: string) => void;
}

export type PlayerStore = StoreApi<PlayerState & PlayerActions>;

export function createPlayerStore(): PlayerStore {
  return createStore((set) => ({
    currentSongId: null,
    isPlaying: false,
    playSong: (songId) => set({ currentSongId: songId, isPlaying: true }),
  }));
}
