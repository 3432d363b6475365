import {
  changeMode,
  createEmptyQueue,
  createQueue,
  getCurrentSongId,
  isDoubleTap,
  moveToPrevious,
  NEXT_PLAYBACK_MODE,
  playbackCursorRecord,
  retainSongs,
  type SongTap,
} from '@tactwell/core/playback';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPlaybackStorage } from '@/services/player/playbackStorage';
import type { LibraryStore } from '../library/libraryStore';
import type { StoreDependencies } from '../StoreDependencies';
import { createPlaybackController } from './playbackController';
import { getQueueState, type PlayerActions, type PlayerState } from './playerState';

export type PlayerStore = StoreApi<PlayerState & PlayerActions>;

export function createPlayerStore(
  dependencies: StoreDependencies,
  library: LibraryStore,
): PlayerStore {
  const { services, audioSession, records, usage } = dependencies;
  const storage = createPlaybackStorage(records);
  const isInLibrary = (songId: string) => library.getState().songsById.has(songId);
  let lastTap: SongTap | undefined;

  return createStore((set, get) => {
    const controller = createPlaybackController({ ...dependencies, library, storage, set, get });

    function playSong(songId: string) {
      const tap = { songId, timeMs: Date.now() };
      if (isDoubleTap(lastTap, tap) || !isInLibrary(songId)) return;
      lastTap = tap;
      const reservation = usage.getState().reserveUse('music');
      if (!reservation) return;

      const songIds = library.getState().sortedSongs.map(({ id }) => id);
      storage.setQueuedSongIds(songIds);
      controller.beginAttempt('forward', reservation);
      controller.changeSong(createQueue(songIds, songId, get().queue.mode, Math.random));
      controller.resumePlayback();
    }

    function skipToNext() {
      const { currentSongId, nextQueue } = get();
      if (currentSongId === null) return;
      controller.beginAttempt('forward');
      if (nextQueue) controller.changeSong(nextQueue);
      else controller.stopPlayback();
    }

    function skipToPrevious() {
      if (get().currentSongId === null) return;
      // The rule needs the player's exact position, which the stored one trails.
      void controller.requestSync().then(() => {
        controller.beginAttempt('backward');
        controller.changeSong(moveToPrevious(get().queue, get().positionMs));
      });
    }

    function handleLibraryChange() {
      const { queue, hasEnded } = retainSongs(get().queue, isInLibrary, Math.random);
      if (hasEnded) controller.pausePlayback();

      if (queue === get().queue) void controller.requestSync();
      else if (getCurrentSongId(queue) === get().currentSongId) controller.changeOrder(queue);
      else controller.changeSong(queue);
    }

    library.subscribe(({ songsById }, previous) => {
      if (songsById !== previous.songsById) handleLibraryChange();
    });
    services.songPlayer.registerHandlers({
      onStatusChange: () => void controller.requestSync(),
      onSystemEvent: (event) => audioSession.handlePlayerEvent(event),
      onRemoteNext: skipToNext,
      onRemotePrevious: skipToPrevious,
      onRemoteSeek: controller.seekTo,
    });

    return {
      ...getQueueState(createEmptyQueue(playbackCursorRecord.defaultValue.mode)),
      isPlaying: false,
      positionMs: 0,

      async hydrate() {
        set(getQueueState(createEmptyQueue(await storage.loadMode())));
      },

      async hydrateDeferred() {
        await library.getState().hydrateDeferred();
        const { queue, positionMs } = await storage.loadPlayback(isInLibrary);
        // A song that was tapped during the load takes precedence.
        if (get().currentSongId === null) set({ ...getQueueState(queue), positionMs });
      },

      playSong,
      resumePlayback: controller.resumePlayback,
      pausePlayback: controller.pausePlayback,
      skipToNext,
      skipToPrevious,
      seekTo: controller.seekTo,

      cycleMode() {
        const { queue } = get();
        controller.changeOrder(changeMode(queue, NEXT_PLAYBACK_MODE[queue.mode], Math.random));
      },
    };
  });
}
