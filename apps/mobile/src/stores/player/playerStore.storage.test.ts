import { randomUUID } from 'node:crypto';
import { SONGS_PER_CHUNK } from '@tactwell/core/library';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { launchPlayer, launchPlaying } from '@test/player/launchPlayer.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('a relaunch', () => {
  async function relaunchDuringSong() {
    const app = await launchPlaying('B', { mode: 'shuffle' });
    await app.elementActions.advanceTo(42_000);
    return { queue: app.getState().queue, app: await app.relaunch() };
  }

  it('restores the song, position, mode and order, paused', async () => {
    const { app, queue } = await relaunchDuringSong();
    expect(app.getState()).toMatchObject({ queue, positionMs: 42_000, isPlaying: false });
  });

  it('leaves the player, the audio session and focus alone', async () => {
    const { app } = await relaunchDuringSong();
    await app.playerActions.seekTo(1000);
    expect([app.getLoadedIds(), app.audioPlatform.getFocusHolder()]).toEqual([[], null]);
    expect(app.audioPlatform.state.getState().isSessionActive).toBe(false);
  });

  it('plays from the restored position without spending a use', async () => {
    const { app } = await relaunchDuringSong();
    await app.playerActions.resumePlayback();
    expect([app.getAudibleId(), app.getElementPositionMs()]).toEqual(['B', 42_000]);
    expect(app.getUseCount()).toBe(1);
  });

  it('restores the exact position of a pause', async () => {
    const app = await launchPlaying('A');
    app.songPlayer.element.currentTime = 1.25;
    await app.playerActions.pausePlayback();
    expect((await app.relaunch()).getState().positionMs).toBe(1250);
  });

  it('restores a queue that is too long for one stored value', async () => {
    const songIds = Array.from({ length: 30_000 }, () => randomUUID());
    const app = await launchPlayer(songIds);
    await app.playerActions.playSong(songIds[0]);
    expect((await app.relaunch()).getState().queue).toEqual(app.getState().queue);
  });
});

it('saves progress every five seconds without rewriting the queue', async () => {
  const app = await launchPlaying('A');
  const setItem = vi.spyOn(app.storage, 'setItem');
  for (let second = 1; second <= 12; second++) await app.elementActions.advanceTo(second * 1000);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['playback/cursor', 'playback/cursor']);
});

it('moves to the next song without rewriting the queue', async () => {
  const app = await launchPlaying('A', { mode: 'shuffle' });
  const setItem = vi.spyOn(app.storage, 'setItem');
  await app.playerActions.skipToNext();
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['playback/cursor']);
});

it('reports a failing progress save once', async () => {
  const app = await launchPlaying('A');
  const handleToast = vi.fn();
  app.toast.subscribe(handleToast);
  app.storage.failsWrites = true;
  for (const positionMs of [10_000, 20_000]) await app.elementActions.advanceTo(positionMs);
  expect(handleToast).toHaveBeenCalledOnce();
});

it.each(['songs/0', 'songs/1'])(
  'keeps the queue through a launch that cannot read %s',
  async (unreadableKey) => {
    const songIds = Array.from({ length: SONGS_PER_CHUNK + 1 }, (_, index) => `A${index}`);
    const app = await launchPlayer(songIds);
    await app.playerActions.playSong('A0');

    const { getItem } = app.storage;
    app.storage.getItem = (key) =>
      key === unreadableKey ? Promise.reject(new Error('Database locked')) : getItem(key);
    await (await app.relaunch()).platformActions.pressNext();
    app.storage.getItem = getItem;
    expect((await app.relaunch()).getState().queue.songIds).toEqual(songIds);
  },
);

it('restores a song that was paused at a negative position', async () => {
  const app = await launchPlaying('A');
  app.songPlayer.element.currentTime = -0.02;
  await app.playerActions.pausePlayback();
  expect((await app.relaunch()).getState()).toMatchObject({ currentSongId: 'A', positionMs: 0 });
});
