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

/** Ties are ordered by title, then id, ascending in both directions. */
function createComparator({ field, dir }: SongSort) {
  const sign = dir === 'asc' ? 1 : -1;
  return (a: SortEntry, b: SortEntry): number => {
    const keyA = a[field];
    const keyB = b[field];
    if (keyA !== keyB) return keyA < keyB ? -sign : sign;
    if (a.title !== b.title) return a.title < b.title ? -1 : 1;
    if (a.song.id !== b.song.id) return a.song.id < b.song.id ? -1 : 1;
    return 0;
  };
}

export function sortSongs(songs: readonly Song[], sort: SongSort): Song[] {
  return songs
    .map(getSortEntry)
    .sort(createComparator(sort))
    .map(({ song }) => song);
}

function findInsertionIndex(sortedSongs: readonly Song[], song: Song, sort: SongSort): number {
  const compareEntries = createComparator(sort);
  const entry = getSortEntry(song);
  let low = 0;
  let high = sortedSongs.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareEntries(getSortEntry(sortedSongs[middle] as Song), entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Equals `sortSongs` of both lists, without sorting `sortedSongs` again. */
export function insertSongs(
  sortedSongs: readonly Song[],
  newSongs: readonly Song[],
  sort: SongSort,
): Song[] {
  const parts: (Song | Song[])[] = [];
  let start = 0;
  for (const song of sortSongs(newSongs, sort)) {
    const index = findInsertionIndex(sortedSongs, song, sort);
    parts.push(sortedSongs.slice(start, index), song);
    start = index;
  }
  return new Array<Song>().concat(...parts, sortedSongs.slice(start));
}
