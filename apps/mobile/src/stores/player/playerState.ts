import { getCurrentSongId, moveToNext, type PlaybackQueue } from '@tactwell/core/playback';

export interface PlayerState {
  queue: PlaybackQueue;
  /** The queue after Next, or null at its end. It is drawn early, so that its song can preload. */
  nextQueue: PlaybackQueue | null;
  currentSongId: string | null;
  /** True from the press, also while the song is still loading. */
  isPlaying: boolean;
  /** Changes twice a second while a song plays, so select it only in a leaf component. */
  positionMs: number;
}

export interface PlayerActions {
  hydrate: () => Promise<void>;
  hydrateDeferred: () => Promise<void>;
  /** Queues the library as it is sorted, plays `songId` and spends one use. */
  playSong: (songId: string) => void;
  resumePlayback: () => void;
  pausePlayback: () => void;
  skipToNext: () => void;
  skipToPrevious: () => void;
  seekTo: (positionMs: number) => void;
  cycleMode: () => void;
}

/** Returns `queue` with the fields that are derived from it. */
export function getQueueState(queue: PlaybackQueue) {
  return {
    queue,
    nextQueue: moveToNext(queue, Math.random),
    currentSongId: getCurrentSongId(queue),
  };
}
