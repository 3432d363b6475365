import { z } from 'zod';
import { defineRecord } from '../records/index.ts';
import type { Song } from './song.ts';
import { createSortKey } from './sortKey.ts';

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

interface SortEntry {
  song: Song;
  title: string;
  artist: string;
  duration: number;
}

// Songs are immutable, so each one's keys are computed once.
const sortEntries = new WeakMap<Song, SortEntry>();

function getSortEntry(song: Song): SortEntry {
  let entry = sortEntries.get(song);
  if (!entry) {
    entry = {
      song,
      title: createSortKey(song.title),
      artist: createSortKey(song.artist),
      duration: song.durationMs,
    };
    sortEntries.set(song, entry);
  }
  return entry;
}

function compareKeys<Key extends string | number>(a: Key, b: Key): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Ties are ordered by title, then id, ascending in both directions. */
export function sortSongs(songs: Iterable<Song>, { field, dir }: SongSort): Song[] {
  const sign = dir === 'asc' ? 1 : -1;
  return Array.from(songs, getSortEntry)
    .sort(
      (a, b) =>
        sign * compareKeys(a[field], b[field]) ||
        compareKeys(a.title, b.title) ||
        compareKeys(a.song.id, b.song.id),
    )
    .map(({ song }) => song);
}
