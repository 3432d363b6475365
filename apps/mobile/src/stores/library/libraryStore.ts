import { updateById } from '@tactwell/core/collections';
import { songSortRecord, songsRecord, sortSongs, type Song } from '@tactwell/core/library';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreDependencies } from '../StoreDependencies';

interface LibraryState {
  isLoaded: boolean;
  /** Replaced on every change. A song that did not change keeps its identity. */
  songsById: ReadonlyMap<string, Song>;
  sortedSongs: readonly Song[];
}

interface LibraryActions {
  /** Loads the songs once, however often it is called. */
  hydrateDeferred: () => Promise<void>;
  /** Resolves with whether all of `songs` were saved. */
  addSongs: (songs: Song[]) => Promise<boolean>;
  setSongAvailable: (id: string, isAvailable: boolean) => Promise<void>;
  getPlaybackUri: (song: Song) => Promise<string>;
  getArtworkUri: (song: Song) => Promise<string | undefined>;
}

export type LibraryStore = StoreApi<LibraryState & LibraryActions>;

export function createLibraryStore({ records }: StoreDependencies): LibraryStore {
  const listRecord = records.open(songsRecord);
  let hydration: Promise<void> | undefined;

  return createStore((set, get) => {
    function showSongs(songs: Song[]) {
      set({
        isLoaded: true,
        songsById: new Map(songs.map((song) => [song.id, song])),
        sortedSongs: sortSongs(songs, songSortRecord.defaultValue),
      });
    }

    async function updateList(getNextList: (songs: Song[]) => Song[]) {
      const { isSaved, value } = await listRecord.update(getNextList);
      showSongs(value);
      return isSaved;
    }

    return {
      isLoaded: false,
      songsById: new Map(),
      sortedSongs: [],
      hydrateDeferred: () => (hydration ??= listRecord.load().then(({ value }) => showSongs(value))),
      addSongs: (songs) => updateList((stored) => [...stored, ...songs]),
      async setSongAvailable(id, isAvailable) {
        if (get().songsById.get(id)?.isAvailable === isAvailable) return;
        await updateList((songs) => updateById(songs, id, { isAvailable }));
      },
      getPlaybackUri: (song) => Promise.resolve(song.fileUri),
      getArtworkUri: (song) => Promise.resolve(song.artworkUri),
    };
  });
}
