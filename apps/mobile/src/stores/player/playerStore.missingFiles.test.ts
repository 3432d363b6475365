import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { launchPlayer, launchPlaying } from '@test/player/launchPlayer.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function listUnavailableIds(app) {
  const { sortedSongs } = app.library.getState();
  return sortedSongs.filter((song) => !song.isAvailable).map(({ id }) => id);
}

it('skips a missing song, marks it and says so', async () => {
  const app = await launchPlaying('A', { missingIds: 'B' });
  await app.elementActions.finishTrack();
  expect([app.getAudibleId(), listUnavailableIds(app)]).toEqual(['C', ['B']]);
  expect(app.getToastMessage()).toBe('Skipped “B”. Its file is unavailable.');
});

it('keeps the use of a tap on a missing song if another plays', async () => {
  const app = await launchPlaying('A', { missingIds: 'A' });
  expect([app.getAudibleId(), app.getUseCount()]).toEqual(['B', 1]);
});

it('goes back past a missing song on previous', async () => {
  const app = await launchPlaying('C', { missingIds: 'B' });
  await app.playerActions.skipToPrevious();
  expect(app.getAudibleId()).toBe('A');
});

it('removes the mark once the song plays', async () => {
  const app = await launchPlaying('C', { missingIds: 'C' });
  app.setMissingFiles('');
  await app.playerActions.resumePlayback();
  expect([app.getAudibleId(), listUnavailableIds(app)]).toEqual(['C', []]);
});

it('reports a failure to remove the mark once', async () => {
  const app = await launchPlaying('C', { missingIds: 'C' });
  const handleToast = vi.fn();
  app.toast.subscribe(handleToast);
  app.setMissingFiles('');
  app.storage.failsWrites = true;
  await app.playerActions.resumePlayback();
  await app.elementActions.advanceTo(500);
  expect(handleToast).toHaveBeenCalledOnce();
});

it.each(['sequential', 'repeatOne', 'shuffle'])(
  'tries each missing file once in %s, then stops with no use spent',
  async (mode) => {
    const app = await launchPlaying('A', { mode, missingIds: 'ABC' });
    expect(app.getLoadedIds().sort()).toEqual(['A', 'B', 'C']);
    expect([app.getState().isPlaying, app.getUseCount()]).toEqual([false, 0]);
  },
);

it('tries each missing file once when a song was already loaded', async () => {
  const app = await launchPlaying('C');
  await app.playerActions.pausePlayback();
  app.setMissingFiles('ABC');
  await app.playerActions.playSong('A');
  expect(app.getLoadedIds()).toEqual(['C', 'A', 'B', 'C']);
});

it('shows one toast for all missing files', async () => {
  const app = await launchPlaying('C');
  const messages = [];
  app.toast.subscribe(({ toast }) => messages.push(toast.message));
  app.setMissingFiles('ABC');
  await app.playerActions.playSong('A');
  expect(messages).toEqual(['Couldn’t play 3 songs. Their files are unavailable.']);
});

it('spends no use on two quick taps if nothing plays', async () => {
  const app = await launchPlayer();
  app.setMissingFiles('ABC');
  app.getState().playSong('A');
  await app.playerActions.playSong('B');
  expect(app.getUseCount()).toBe(0);
});

describe('with 300 missing files in a row', () => {
  async function playThroughMissingFiles() {
    const missingIds = Array.from({ length: 300 }, (_, index) => `A${index}`);
    const app = await launchPlayer([...missingIds, 'B']);
    const handleLibraryChange = vi.fn();
    app.library.subscribe(handleLibraryChange);
    app.setMissingFiles(missingIds);
    await app.playerActions.playSong('A0');
    return { app, missingIds, handleLibraryChange };
  }

  it('plays the song after them', async () => {
    const { app } = await playThroughMissingFiles();
    expect(app.getAudibleId()).toBe('B');
  });

  it('marks them all in one change of the library', async () => {
    const { app, missingIds, handleLibraryChange } = await playThroughMissingFiles();
    expect(listUnavailableIds(app)).toEqual(missingIds);
    expect(handleLibraryChange).toHaveBeenCalledOnce();
  });
});
