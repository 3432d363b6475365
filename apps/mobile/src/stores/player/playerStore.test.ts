import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSong, launchPlayer, launchPlaying } from '@test/player/launchPlayer.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function launchAtLimit() {
  const app = await launchPlayer();
  for (let tap = 0; tap < 10; tap++) await app.playerActions.playSong('A');
  return app;
}

describe('a tap', () => {
  it('plays the song and spends one use', async () => {
    const app = await launchPlaying('B');
    expect([app.getAudibleId(), app.getUseCount()]).toEqual(['B', 1]);
  });

  it.each([
    [500, 1],
    [501, 2],
  ])('repeated after %i ms has spent %i in all', async (delayMs, expectedCount) => {
    const app = await launchPlayer();
    app.getState().playSong('A');
    await vi.advanceTimersByTimeAsync(delayMs);
    await app.playerActions.playSong('A');
    expect(app.getUseCount()).toBe(expectedCount);
  });

  it('overtakes a tap whose song has not loaded', async () => {
    const app = await launchPlayer();
    app.getState().playSong('A');
    await app.playerActions.playSong('C');
    expect(app.getLoadedIds()).toEqual(['C']);
  });

  it('wins over the song that the player advances to at the same moment', async () => {
    const app = await launchPlaying('A');
    app.songPlayer.element.finishTrack();
    await app.playerActions.playSong('A');
    expect(app.getAudibleId()).toBe('A');
  });

  it.each(['setUp', 'loadTrack', 'play'])(
    'spends nothing if %s rejects, and can be retried',
    async (command) => {
      const app = await launchPlayer();
      vi.spyOn(app.songPlayer, command).mockRejectedValueOnce(new Error('Simulated failure'));
      await app.playerActions.playSong('A');
      expect([app.getState().isPlaying, app.getUseCount()]).toEqual([false, 0]);
      expect(app.getToastMessage()).toMatch(/^Couldn’t start/);

      await app.playerActions.playSong('A');
      expect(app.getAudibleId()).toBe('A');
    },
  );
});

describe('at the daily limit', () => {
  it('a tap opens the paywall and leaves the song playing', async () => {
    const app = await launchAtLimit();
    await app.playerActions.playSong('B');
    expect(app.usage.getState().paywallRequest).toEqual({ feature: 'music' });
    expect(app.getAudibleId()).toBe('A');
  });

  it('the controls still work', async () => {
    const app = await launchAtLimit();
    for (const action of [
      'pausePlayback',
      'resumePlayback',
      'skipToNext',
      'skipToNext',
      'skipToPrevious',
    ]) {
      await app.playerActions[action]();
    }
    expect([app.getAudibleId(), app.usage.getState().paywallRequest]).toEqual(['B', null]);
  });
});

describe('at the end of a song', () => {
  it('the player starts the next before the store runs', async () => {
    const app = await launchPlaying('A');
    await app.elementActions.finishTrack();
    app.songPlayer.element.finishTrack();
    expect([app.getAudibleId(), app.getState().currentSongId]).toEqual(['C', 'B']);
  });

  it('playback continues even if the player ran out before it was refilled', async () => {
    const app = await launchPlaying('A');
    app.songPlayer.element.finishTrack();
    await app.elementActions.finishTrack();
    expect(app.getAudibleId()).toBe('C');
  });

  it('sequential stops with the last song loaded at 0:00', async () => {
    const app = await launchPlaying('C');
    await app.elementActions.advanceTo(59_000);
    await app.elementActions.finishTrack();
    expect(app.getState()).toMatchObject({ currentSongId: 'C', isPlaying: false, positionMs: 0 });
  });

  it('repeat one restarts it', async () => {
    const app = await launchPlaying('B', { mode: 'repeatOne' });
    await app.elementActions.advanceTo(59_000);
    await app.elementActions.finishTrack();
    expect([app.getAudibleId(), app.getState().positionMs]).toEqual(['B', 0]);
  });

  it('shuffle repeats an only song', async () => {
    const app = await launchPlaying('A', { mode: 'shuffle' });
    for (const id of 'BC') await app.libraryActions.deleteSong(id);
    await app.elementActions.finishTrack();
    expect(app.getAudibleId()).toBe('A');
  });
});

it('previous decides by the exact position, not by the last progress event', async () => {
  const app = await launchPlaying('B');
  await app.elementActions.advanceTo(2600);
  app.songPlayer.element.currentTime = 3.001;
  await app.playerActions.skipToPrevious();
  expect([app.getAudibleId(), app.getElementPositionMs()]).toEqual(['B', 0]);
});

describe('a library change', () => {
  it.each([
    ['changeSort', { dir: 'desc' }],
    ['renameSong', 'A', { title: 'Z' }],
    ['addSongs', [createSong('AA')]],
  ])('by %s leaves the song, position and queue alone', async (action, ...args) => {
    const app = await launchPlaying('A');
    await app.elementActions.advanceTo(20_000);
    await app.libraryActions[action](...args);
    expect([app.getLoadedIds(), app.getElementPositionMs()]).toEqual([['A'], 20_000]);

    await app.elementActions.finishTrack();
    expect(app.getAudibleId()).toBe('B');
  });

  it('renames the song on the lock screen', async () => {
    const app = await launchPlaying('A');
    const updateMetadata = vi.spyOn(app.songPlayer, 'updateMetadata');
    await app.libraryActions.renameSong('A', { title: 'Z' });
    expect(updateMetadata).toHaveBeenCalledWith(expect.objectContaining({ title: 'Z' }));
  });

  it('that deletes the playing song plays the next', async () => {
    const app = await launchPlaying('A');
    await app.libraryActions.deleteSong('A');
    expect(app.getAudibleId()).toBe('B');
  });

  it('that deletes the next song takes it out of the player', async () => {
    const app = await launchPlaying('A');
    await app.libraryActions.deleteSong('B');
    await app.elementActions.finishTrack();
    expect(app.getLoadedIds()).toEqual(['A', 'C']);
  });

  it('that deletes every song empties the player', async () => {
    const app = await launchPlaying('A');
    for (const id of 'ABC') await app.libraryActions.deleteSong(id);
    expect(app.getState()).toMatchObject({ currentSongId: null, isPlaying: false });
    expect(await app.songPlayer.getStatus()).toMatchObject({ songId: null, state: 'idle' });
  });
});
