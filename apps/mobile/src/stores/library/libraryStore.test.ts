import { expect, it, vi } from 'vitest';
import {
  createAsset,
  getSongs,
  getStoredPaths,
  getTitles,
  importSamples,
  scanAssets,
} from '@test/library/libraryStoreActions.ts';
import { createMemoryFileStorage } from '@test/library/memoryFileStorage.ts';
import { readSample } from '@test/library/samples.ts';
import { launchStores } from '@test/support/launchStores.ts';

async function launchWithImportedSong() {
  const app = await launchStores();
  await importSamples(app, 'etude.flac');
  return { app, song: getSongs(app)[0] };
}

it('restores the songs and the sort without scanning', async () => {
  const app = await launchStores();
  await scanAssets(app, ['A', 'B'].map(createAsset));
  app.library.getState().changeSort({ dir: 'desc' });
  await vi.waitUntil(() => app.storage.items.has('songSort'));
  expect(getTitles(await launchStores({ storage: app.storage }))).toEqual(['B', 'A']);
});

it('moves a renamed song to its sorted position', async () => {
  const app = await launchStores();
  await scanAssets(app, ['A', 'B', 'D'].map(createAsset));
  await app.library.getState().renameSong(getSongs(app)[0].id, { title: 'C', artist: 'Kiln' });
  expect(getTitles(app)).toEqual(['B', 'C', 'D']);
});

it('leaves the file unchanged by a rename', async () => {
  const { app, song } = await launchWithImportedSong();
  await app.library.getState().renameSong(song.id, { title: 'New', artist: 'Kiln' });
  const storedBytes = app.fileStorage.files.get(getSongs(app)[0].fileUri);
  expect(storedBytes.equals(readSample('etude.flac'))).toBe(true);
});

it('finds audio and artwork after the app directory has moved', async () => {
  const { app, song } = await launchWithImportedSong();
  const fileStorage = createMemoryFileStorage({ ...app.fileStorage, rootUri: 'file:///moved' });
  const { library } = await launchStores({ storage: app.storage, fileStorage });
  const { sortedSongs, getPlaybackUri, getArtworkUri } = library.getState();
  expect(await getPlaybackUri(sortedSongs[0])).toBe(`file:///moved/songs/${song.id}/audio.flac`);
  expect(await getArtworkUri(sortedSongs[0])).toBe(`file:///moved/songs/${song.id}/artwork.png`);
});

it('deletes the audio and artwork of an imported song', async () => {
  const { app, song } = await launchWithImportedSong();
  await app.library.getState().deleteSong(song.id);
  expect(getSongs(app)).toEqual([]);
  expect(getStoredPaths(app)).toEqual([]);
});

it('keeps the song and its files when the deletion cannot be saved', async () => {
  const { app, song } = await launchWithImportedSong();
  app.storage.failsWrites = true;
  expect(await app.library.getState().deleteSong(song.id)).toBe(false);
  expect(getSongs(app)).toEqual([song]);
  expect(getStoredPaths(app)).toHaveLength(2);
});

it('retries a failed file deletion at the next launch', async () => {
  const { app, song } = await launchWithImportedSong();
  vi.spyOn(app.fileStorage, 'deleteDirectory').mockRejectedValueOnce(new Error('EBUSY'));
  await app.library.getState().deleteSong(song.id);
  await launchStores({ storage: app.storage, fileStorage: app.fileStorage });
  expect(getStoredPaths(app)).toEqual([]);
});

it('remembers that a song is unavailable', async () => {
  const { app, song } = await launchWithImportedSong();
  await app.library.getState().setSongsAvailable([song.id], false);
  expect(getSongs(await launchStores({ storage: app.storage }))[0].isAvailable).toBe(false);
});
