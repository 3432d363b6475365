import {
  getCurrentSongId,
  playbackCursorRecord,
  restoreQueue,
  type PlaybackMode,
  type PlaybackQueue,
} from '@tactwell/core/playback';
import pLimit from 'p-limit';
import type { Records } from '../records/records';
import { openSongIdList } from './songIdList';

/** Measured in playback position, because Android pauses timers in the background. */
const PROGRESS_SAVE_INTERVAL_MS = 5000;

interface Playback {
  queue: PlaybackQueue;
  positionMs: number;
}

export type PlaybackStorage = ReturnType<typeof createPlaybackStorage>;

export function createPlaybackStorage(records: Records) {
  const cursorRecord = records.open(playbackCursorRecord);
  const queueList = openSongIdList(records, 'queue');
  const shuffleOrderList = openSongIdList(records, 'shuffleOrder');
  const enqueue = pLimit(1);
  let queuedSongIds: string[] | undefined;
  let savedPositionMs = 0;
  let wasCursorSaved = true;

  async function saveCursor({ queue, positionMs }: Playback): Promise<void> {
    savedPositionMs = positionMs;
    const songId = getCurrentSongId(queue);
    // A negative position from the phone's player would make the record read as damaged.
    const cursor = { songId, positionMs: Math.max(positionMs, 0), mode: queue.mode };
    wasCursorSaved = await cursorRecord.save(cursor);
  }

  return {
    saveCursor,

    async loadMode(): Promise<PlaybackMode> {
      const { value: cursor } = await cursorRecord.load();
      return cursor.mode;
    },

    async loadPlayback(isInLibrary: (songId: string) => boolean): Promise<Playback> {
      const [queue, shuffleOrder] = await Promise.all([queueList.load(), shuffleOrderList.load()]);
      const { value: cursor } = await cursorRecord.load();
      return {
        queue: restoreQueue(cursor, { queue, shuffleOrder }, isInLibrary),
        positionMs: cursor.positionMs,
      };
    },

    savePlayback(playback: Playback): void {
      const { playOrder, mode } = playback.queue;
      const cursorSave = saveCursor(playback);
      void enqueue(async () => {
        // Waiting for storage keeps the encoding of a long queue out of the tap's own task.
        await cursorSave;
        if (queuedSongIds) await queueList.save(queuedSongIds);
        await shuffleOrderList.save(mode === 'shuffle' ? playOrder : []);
      });
    },

    /**
     * Sets the queue that `savePlayback` stores. Songs that leave the library are dropped on load
     * instead, so that those whose records are unreadable for one launch stay queued.
     */
    setQueuedSongIds(songIds: string[]): void {
      queuedSongIds = songIds;
    },

    /** Throttles `saveCursor`. After a failure it stops, so that the error is not repeated. */
    saveProgress(playback: Playback): void {
      const isDue = Math.abs(playback.positionMs - savedPositionMs) >= PROGRESS_SAVE_INTERVAL_MS;
      if (isDue && wasCursorSaved) void saveCursor(playback);
    },
  };
}
