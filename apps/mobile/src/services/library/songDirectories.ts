import { pendingSongIdsRecord, type Song } from '@tactwell/core/library';
import { logFailure } from '../logging';
import type { ChunkedList } from '../records/chunkedList';
import type { Records } from '../records/records';
import type { FileStorage } from './LibraryServices';

/**
 * Keeps imported files consistent with the song list. An id is stored as pending while its song is
 * imported or deleted. Only a pending id's directory is ever deleted, so a song whose record
 * cannot be read keeps its files.
 */
export interface SongDirectories {
  /**
   * Runs `operation`, then deletes the song's directory unless the list has the song. Resolves with
   * null, without running `operation`, if the id could not be stored.
   */
  runTransaction<Result>(songId: string, operation: () => Promise<Result>): Promise<Result | null>;
  /** Completes the transactions that an earlier launch left unfinished. Call it at launch. */
  recoverTransactions(): Promise<void>;
}

export function getSongDirectory(songId: string): string {
  return `songs/${songId}`;
}

export function createSongDirectories(
  records: Records,
  fileStorage: FileStorage,
  songList: ChunkedList<Song>,
): SongDirectories {
  const pendingIds = records.open(pendingSongIdsRecord);

  async function removePendingId(songId: string) {
    await pendingIds.update((ids) => ids.filter((id) => id !== songId));
  }

  async function finishTransaction(songId: string) {
    try {
      const isListed = songList.getItems().some(({ id }) => id === songId);
      if (!isListed) await fileStorage.deleteDirectory(getSongDirectory(songId));
      await removePendingId(songId);
    } catch (error) {
      logFailure(`delete the files of song ${songId}`, error);
    }
  }

  return {
    async runTransaction(songId, operation) {
      const { isSaved } = await pendingIds.update((ids) => [...ids, songId]);
      return isSaved ? operation().finally(() => finishTransaction(songId)) : null;
    },

    async recoverTransactions() {
      const { value: songIds } = await pendingIds.load();
      const { isComplete } = await songList.load();
      await Promise.all(songIds.map(isComplete ? finishTransaction : removePendingId));
    },
  };
}
