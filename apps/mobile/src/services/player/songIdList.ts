import {
  defineSongIdChunkRecord,
  SONG_IDS_PER_CHUNK,
  type SongIdListName,
} from '@tactwell/core/playback';
import type { Records, StoredRecord } from '../records/records';

function areListsEqual(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((id, index) => id === second[index]);
}

/** Stores a list of any length in chunks. The first chunk that is not full ends the list. */
export function openSongIdList(records: Records, listName: SongIdListName) {
  const chunkRecords: StoredRecord<string[]>[] = [];

  function getChunkRecord(chunkIndex: number): StoredRecord<string[]> {
    return (chunkRecords[chunkIndex] ??= records.open(
      defineSongIdChunkRecord(listName, chunkIndex),
    ));
  }

  async function load(chunkIndex = 0): Promise<string[]> {
    const { value: chunk } = await getChunkRecord(chunkIndex).load();
    return chunk.length < SONG_IDS_PER_CHUNK ? chunk : chunk.concat(await load(chunkIndex + 1));
  }

  /** Writes the chunks that changed, in sequence. Wait for one call before making the next. */
  async function save(songIds: string[]): Promise<void> {
    for (let start = 0; start <= songIds.length; start += SONG_IDS_PER_CHUNK) {
      const chunk = songIds.slice(start, start + SONG_IDS_PER_CHUNK);
      const chunkRecord = getChunkRecord(start / SONG_IDS_PER_CHUNK);
      await chunkRecord.update((stored) => (areListsEqual(stored, chunk) ? stored : chunk));
    }
  }

  return { load, save };
}
