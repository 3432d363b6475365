import {
  addToIndex,
  songSortRecord,
  sortSongs,
  type Song,
  type SongIndex,
  type SongSort,
} from '@tactwell/core/library';
import type { SongTags } from '@tactwell/core/tags';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SongDirectories } from '@/services/library/songDirectories';
import { logFailure } from '@/services/logging';
import type { ChunkedList } from '@/services/records/chunkedList';
import type { StoreDependencies } from '../StoreDependencies';

interface LibraryState {
  isLoaded: boolean;
  /** Replaced on every change. A song that did not change keeps its identity. */
  songsById: ReadonlyMap<string, Song>;
  sort: SongSort;
  sortedSongs: readonly Song[];
}

/** Each action that writes songs resolves with whether they were saved. */
interface LibraryActions {
  /** Loads the songs once, however often it is called. */
  hydrateDeferred: () => Promise<void>;
  changeSort: (changes: Partial<SongSort>) => void;
  addSongs: (songs: Iterable<Song>) => Promise<boolean>;
  /** Changes the record only, never the file. */
  renameSong: (id: string, tags: SongTags) => Promise<boolean>;
  /** Deletes an imported song's files too. A scanned song is only unlinked. */
  deleteSong: (id: string) => Promise<boolean>;
  setSongsAvailable: (ids: readonly string[], isAvailable: boolean) => Promise<void>;
  getPlaybackUri: (song: Song) => Promise<string>;
  getArtworkUri: (song: Song) => Promise<string | undefined>;
}

export type LibraryStore = StoreApi<LibraryState & LibraryActions>;

export function createLibraryStore(
  { records, services }: StoreDependencies,
  songList: ChunkedList<Song>,
  songDirectories: SongDirectories,
): LibraryStore {
  const { fileStorage, mediaLibrary } = services;
  const sortRecord = records.open(songSortRecord);
  let hydration: Promise<void> | undefined;

  // Indexing chunk by chunk keeps a launch or an edit from blocking the thread with a full sort.
  let index: SongIndex = [];
  let publishedIndex = index;
  songList.subscribe(({ added, removed }) => {
    const removedSongs = new Set(removed);
    if (removedSongs.size > 0) index = index.filter(({ song }) => !removedSongs.has(song));
    index = addToIndex(index, added);
  });

  return createStore((set, get) => {
    function publishSongs() {
      publishedIndex = index;
      const songsById = new Map<string, Song>();
      for (const { song } of index) songsById.set(song.id, song);
      set({ isLoaded: true, songsById, sortedSongs: sortSongs(index, get().sort) });
    }

    async function loadSongs() {
      set({ sort: (await sortRecord.load()).value });
      await songList.load();
      publishSongs();
    }

    return {
      isLoaded: false,
      songsById: new Map(),
      sort: songSortRecord.defaultValue,
      sortedSongs: [],

      hydrateDeferred: () => (hydration ??= loadSongs()),

      changeSort(changes) {
        const sort = { ...get().sort, ...changes };
        set({ sort, sortedSongs: sortSongs(publishedIndex, sort) });
        void sortRecord.save(sort);
      },

      addSongs: (songs) => songList.append(songs).finally(publishSongs),
      renameSong: (id, tags) => songList.update([id], tags).finally(publishSongs),

      async deleteSong(id) {
        const removeSong = () => songList.remove(id).finally(publishSongs);
        if (get().songsById.get(id)?.source !== 'imported') return removeSong();
        return (await songDirectories.runTransaction(id, removeSong)) ?? false;
      },

      async setSongsAvailable(ids, isAvailable) {
        const changedIds = ids.filter(
          (id) => get().songsById.get(id)?.isAvailable === !isAvailable,
        );
        if (changedIds.length === 0) return;
        await songList.update(changedIds, { isAvailable }).finally(publishSongs);
      },

      getPlaybackUri: (song) => fileStorage.resolveUri(song.fileUri),

      async getArtworkUri({ id, artworkUri, assetId }) {
        try {
          if (artworkUri) return await fileStorage.resolveUri(artworkUri);
          if (assetId) return (await mediaLibrary.getArtworkUri(assetId)) ?? undefined;
        } catch (error) {
          logFailure(`get the artwork of song ${id}`, error);
        }
        return undefined;
      },
    };
  });
}
