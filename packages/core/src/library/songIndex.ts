import type { Song } from './song.ts';
import { createSortKey } from './sortKey.ts';

/** A song with its sort keys. */
interface IndexEntry {
  song: Song;
  id: string;
  title: string;
  artist: string;
  duration: number;
}

/** Ordered by title, then id. Every sort is derived from it and breaks ties in its order. */
export type SongIndex = readonly IndexEntry[];

function createEntry(song: Song): IndexEntry {
  return {
    song,
    id: song.id,
    title: createSortKey(song.title),
    artist: createSortKey(song.artist),
    duration: song.durationMs,
  };
}

function compareEntries(a: IndexEntry, b: IndexEntry): number {
  if (a.title !== b.title) return a.title < b.title ? -1 : 1;
  if (a.id !== b.id) return a.id < b.id ? -1 : 1;
  return 0;
}

function findInsertionPosition(index: SongIndex, entry: IndexEntry): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareEntries(index[middle] as IndexEntry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Merges a batch of `songs`, such as one stored chunk, into `index` without sorting it again. */
export function addToIndex(index: SongIndex, songs: readonly Song[]): SongIndex {
  const parts: (IndexEntry | SongIndex)[] = [];
  let start = 0;
  for (const entry of songs.map(createEntry).sort(compareEntries)) {
    const position = findInsertionPosition(index, entry);
    parts.push(index.slice(start, position), entry);
    start = position;
  }
  return new Array<IndexEntry>().concat(...parts, index.slice(start));
}
