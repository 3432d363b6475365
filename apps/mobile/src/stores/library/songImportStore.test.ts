import { describe, expect, it, vi } from 'vitest';
import {
  getSongs,
  getStoredPaths,
  getTitles,
  getToastMessage,
  importFiles,
  importSamples,
  pickSample,
} from '@test/library/libraryStoreActions.ts';
import { launchStores } from '@test/support/launchStores.ts';

const relaunch = ({ storage, fileStorage }) => launchStores({ storage, fileStorage });

it('names the stored copy after its content, not its extension', async () => {
  const app = await launchStores();
  await importSamples(app, 'really-m4a.mp3');
  expect(getStoredPaths(app)).toEqual([`songs/${getSongs(app)[0].id}/audio.m4a`]);
});

it('reports progress for each file and then the imported count', async () => {
  const app = await launchStores();
  const steps = [];
  app.songImport.subscribe(({ progress }) => progress && steps.push(progress.fileNumber));
  await importSamples(app, 'Track 2.mp3', 'notes.mp3', 'etude.flac');
  expect(steps).toEqual([1, 2, 3]);
  expect(getToastMessage(app)).toBe('Imported 2 songs');
});

it.each([
  ['empty.mp3', { type: 'empty' }],
  ['truncated.m4a', { type: 'unreadable' }],
  ['bell.aiff', { type: 'unplayable', formatName: 'AIFF' }],
])('skips %s as %j and keeps no file', async (name, reason) => {
  const app = await launchStores();
  expect(await importSamples(app, name)).toEqual([{ name, reason }]);
  expect(getStoredPaths(app)).toEqual([]);
});

it('skips the same bytes under another name, also after a relaunch', async () => {
  const firstLaunch = await launchStores();
  await importSamples(firstLaunch, 'Track 2.mp3');
  const app = await relaunch(firstLaunch);
  const skipped = await importFiles(app, [pickSample(app, 'Track 2.mp3', { name: 'copy.mp3' })]);
  expect(skipped).toEqual([{ name: 'copy.mp3', reason: { type: 'duplicate' } }]);
  expect(getStoredPaths(app)).toHaveLength(1);
});

it('refuses a file over 2 GB without copying it', async () => {
  const app = await launchStores();
  const file = { name: 'concert.wav', size: 2 ** 31, copyTo: vi.fn() };
  expect(await importFiles(app, [file])).toMatchObject([{ reason: { type: 'tooLarge' } }]);
  expect(file.copyTo).not.toHaveBeenCalled();
});

it('deletes a partial copy and imports the remaining files', async () => {
  const app = await launchStores();
  async function copyTo(path) {
    await app.fileStorage.writeBytes(path, new Uint8Array(10));
    throw new Error('ENOSPC');
  }
  const files = [pickSample(app, 'etude.flac', { copyTo }), pickSample(app, 'Track 2.mp3')];
  expect(await importFiles(app, files)).toMatchObject([{ reason: { type: 'copyFailed' } }]);
  expect(getStoredPaths(app)).toEqual([getSongs(app)[0].fileUri]);
});

it('keeps no file when the song cannot be saved', async () => {
  const app = await launchStores();
  vi.spyOn(app.storage, 'setItem').mockResolvedValueOnce().mockRejectedValue(new Error('ENOSPC'));
  const skipped = await importSamples(app, 'etude.flac');
  expect(skipped).toMatchObject([{ reason: { type: 'saveFailed' } }]);
  expect(getStoredPaths(app)).toEqual([]);
});

it('opens one picker for a double tap', async () => {
  const { songImport, filePicker } = await launchStores();
  await Promise.all([songImport.getState().importFiles(), songImport.getState().importFiles()]);
  expect(filePicker.pickAudioFiles).toHaveBeenCalledOnce();
});

it('reports a picker that fails to open', async () => {
  const app = await launchStores();
  app.filePicker.pickAudioFiles.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await app.songImport.getState().importFiles();
  expect(getToastMessage(app)).toBe('Couldn’t open your files. Try again.');
});

describe('the launch after an interrupted import', () => {
  /** Imports a file with artwork, and never completes the first write that `isLastWrite`. */
  async function interruptImport(isLastWrite) {
    const app = await launchStores();
    const { setItem } = app.storage;
    await new Promise((resolve) => {
      app.storage.setItem = (key, value) =>
        isLastWrite(key, value) ? new Promise(() => resolve()) : setItem(key, value);
      void importSamples(app, 'etude.flac');
    });
    app.storage.setItem = setItem;
    return app;
  }
  const isSongWrite = (key) => key === 'songs/0';
  const isPendingIdRemoval = (key, value) => key === 'pendingSongIds' && value === '';

  it('deletes the files of a song that was not saved', async () => {
    const app = await interruptImport(isSongWrite);
    expect(getStoredPaths(app)).toHaveLength(2);
    expect(getStoredPaths(await relaunch(app))).toEqual([]);
  });

  it('keeps a song that was saved', async () => {
    const app = await relaunch(await interruptImport(isPendingIdRemoval));
    expect(getTitles(app)).toEqual(['Étude No. 3']);
    expect(getStoredPaths(app)).toHaveLength(2);
  });

  it('keeps the files of a song whose record was set aside', async () => {
    const app = await interruptImport(isPendingIdRemoval);
    app.storage.items.set('songs/0', app.storage.items.get('songs/0').slice(0, -3));
    expect(getStoredPaths(await relaunch(await relaunch(app)))).toHaveLength(2);
  });
});
