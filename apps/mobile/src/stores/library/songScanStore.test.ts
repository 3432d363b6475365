import { expect, it } from 'vitest';
import {
  createAsset,
  getSongs,
  getTitles,
  getToastMessage,
  scanAssets,
} from '@test/library/libraryStoreActions.ts';
import { launchStores } from '@test/support/launchStores.ts';

const [ASSET_A, ASSET_B, ASSET_C] = ['A', 'B', 'C'].map(createAsset);

async function launchAndScan(assets) {
  const app = await launchStores();
  await scanAssets(app, assets);
  return app;
}

it('adds only new assets and removes none', async () => {
  const app = await launchAndScan([ASSET_A, ASSET_B]);
  await scanAssets(app, [ASSET_B, ASSET_C]);
  expect(getTitles(app)).toEqual(['A', 'B', 'C']);
  expect(getToastMessage(app)).toBe('Added 1 song');
});

it('keeps renamed fields', async () => {
  const app = await launchAndScan([ASSET_A]);
  await app.library.getState().renameSong(getSongs(app)[0].id, { title: 'New', artist: 'Kiln' });
  await scanAssets(app, [ASSET_A]);
  expect(getTitles(app)).toEqual(['New']);
});

it('adds an unlinked song again', async () => {
  const app = await launchAndScan([ASSET_A]);
  await app.library.getState().deleteSong(getSongs(app)[0].id);
  expect(getTitles(app)).toEqual([]);
  await scanAssets(app, [ASSET_A]);
  expect(getTitles(app)).toEqual(['A']);
});

it('explains why protected songs were not added', async () => {
  const app = await launchStores();
  await scanAssets(app, [], 1200);
  expect(getToastMessage(app)).toBe(
    'No new songs found. Skipped 1,200 songs: protected or not downloaded.',
  );
});

it('does not query the media library without permission', async () => {
  const app = await launchStores();
  app.permissions.requestPermission.mockResolvedValue(false);
  expect(await scanAssets(app, [ASSET_A])).toEqual({ isPermissionDenied: true });
  expect(app.mediaLibrary.listAssets).not.toHaveBeenCalled();
});

it('reports a failed query', async () => {
  const app = await launchStores();
  app.mediaLibrary.listAssets.mockRejectedValue(new Error('query_failed'));
  await app.songScan.getState().scanDevice();
  expect(getToastMessage(app)).toBe('Couldn’t scan this phone. Try again.');
});

it('reports a failed save instead of a count', async () => {
  const app = await launchStores();
  app.storage.failsWrites = true;
  await scanAssets(app, [ASSET_A]);
  expect(getToastMessage(app)).toMatch(/^Couldn’t save your song library/);
});

// The memory storage refuses a value over 1 MB.
it.each([
  [17_000, 'Title'],
  [600, '🥁'.repeat(500)],
])('stores %i songs within the size limit of a value', async (songCount, tag) => {
  const assets = Array.from({ length: songCount }, (_, index) => ({
    ...createAsset(String(index)),
    title: tag,
    artist: tag,
    album: tag,
  }));
  const { storage } = await launchAndScan(assets);
  expect(getSongs(await launchStores({ storage }))).toHaveLength(songCount);
});

it('adds no duplicate if it starts before the library has loaded', async () => {
  const app = await launchStores();
  await scanAssets(app, [ASSET_A]);
  const relaunched = await launchStores({ storage: app.storage, skipsDeferredHydration: true });
  await scanAssets(relaunched, [ASSET_A, ASSET_B]);
  expect(getTitles(relaunched)).toEqual(['A', 'B']);
});
