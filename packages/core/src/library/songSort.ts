import { z } from 'zod';
import { defineRecord } from '../records/index.ts';
import type { Song } from './song.ts';
import type { SongIndex } from './songIndex.ts';

export const SORT_FIELDS = ['title', 'artist', 'duration'] as const;
export const SORT_DIRECTIONS = ['asc', 'desc'] as const;

const songSortSchema = z.object({ field: z.enum(SORT_FIELDS), dir: z.enum(SORT_DIRECTIONS) });

export type SongSort = z.infer<typeof songSortSchema>;

export const songSortRecord = defineRecord({
  key: 'songSort',
  label: 'sort order',
  schema: songSortSchema,
  defaultValue: { field: 'title', dir: 'asc' },
});

/** Ties are ordered by title, then id, ascending in both directions. */
export function sortSongs(index: SongIndex, { field, dir }: SongSort): Song[] {
  if (field === 'title' && dir === 'asc') return index.map(({ song }) => song);

  // Sorting only the distinct keys is several times faster than comparing songs.
  const songsByKey = new Map<string | number, Song[]>();
  for (const entry of index) {
    const songs = songsByKey.get(entry[field]);
    if (songs) songs.push(entry.song);
    else songsByKey.set(entry[field], [entry.song]);
  }

  const keys = Array.from(songsByKey.keys());
  if (field !== 'title') keys.sort((a, b) => (a < b ? -1 : 1));
  if (dir === 'desc') keys.reverse();
  return keys.flatMap((key) => songsByKey.get(key) ?? []);
}
