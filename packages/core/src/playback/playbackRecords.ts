import { z } from 'zod';
import { defineRecord } from '../records/index.ts';
import { playbackModeSchema } from './mode.ts';
import { createEmptyQueue, type PlaybackQueue } from './queue.ts';

/** About 200 KB of UUIDs. */
export const SONG_IDS_PER_CHUNK = 5000;

const playbackCursorSchema = z.object({
  songId: z.string().nullable(),
  positionMs: z.number().min(0),
  mode: playbackModeSchema,
});

/** The small part of the playback state, which is saved often and apart from the queue. */
export type PlaybackCursor = z.infer<typeof playbackCursorSchema>;

export const playbackCursorRecord = defineRecord({
  key: 'playback/cursor',
  label: 'playback position',
  schema: playbackCursorSchema,
  defaultValue: { songId: null, positionMs: 0, mode: 'sequential' },
});

export type SongIdListName = 'queue' | 'shuffleOrder';

export function defineSongIdChunkRecord(listName: SongIdListName, chunkIndex: number) {
  return defineRecord({
    key: `playback/${listName}/${chunkIndex}`,
    label: 'song queue',
    schema: z.array(z.string()),
    defaultValue: [],
  });
}

/**
 * Rebuilds a valid queue from its records. They are written separately, so after a crash they may
 * disagree with each other and with the library.
 */
export function restoreQueue(
  { songId, mode }: PlaybackCursor,
  lists: Record<SongIdListName, string[]>,
  isInLibrary: (songId: string) => boolean,
): PlaybackQueue {
  if (songId === null || !isInLibrary(songId)) return createEmptyQueue(mode);

  const queuedIds = new Set(lists.queue.filter(isInLibrary)).add(songId);
  const songIds = [...queuedIds];
  const shuffledIds = lists.shuffleOrder.filter((id) => queuedIds.has(id));
  const playOrder = mode === 'shuffle' ? [...new Set(shuffledIds.concat(songIds))] : songIds;
  return { songIds, playOrder, currentIndex: playOrder.indexOf(songId), mode };
}
