import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { launchPlayer } from '@test/player/launchPlayer.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const startSong = (app) => app.playerActions.playSong('A');
const startMetronome = (app) => app.metronomeActions.startPlayback();

function listSounds(app) {
  const isClicking = app.metronome.getState().status === 'playing';
  return [app.getAudibleId(), isClicking && 'metronome'].filter(Boolean);
}

describe.each([
  ['a song, then the metronome', [startSong, startMetronome]],
  ['the metronome, then a song', [startMetronome, startSong]],
])('after starting %s', (_description, startSteps) => {
  let app;
  const raiseEvent = (type) => app.platformActions.raiseEvent({ type, shouldResume: true });

  beforeEach(async () => {
    app = await launchPlayer();
    for (const startSound of startSteps) await startSound(app);
  });

  it('both sound, and the player holds focus', () => {
    expect(listSounds(app)).toEqual(['A', 'metronome']);
    expect(app.audioPlatform.getFocusHolder()).toBe('player');
  });

  it('both sound after the song is paused and resumed', async () => {
    await app.playerActions.pausePlayback();
    await app.playerActions.resumePlayback();
    expect(listSounds(app)).toEqual(['A', 'metronome']);
  });

  it('stopping the metronome leaves the song and its session', async () => {
    await app.metronomeActions.stopPlayback();
    expect(listSounds(app)).toEqual(['A']);
    expect(app.audioPlatform.state.getState().isSessionActive).toBe(true);
  });

  it('emptying the queue leaves the metronome and its session', async () => {
    for (const id of 'ABC') await app.libraryActions.deleteSong(id);
    expect(listSounds(app)).toEqual(['metronome']);
    expect(app.audioPlatform.state.getState().isSessionActive).toBe(true);
  });

  it.each(['interruptionBegan', 'headphonesDisconnected', 'remotePause', 'remoteToggle'])(
    '%s stops both, and the button shows it',
    async (type) => {
      await raiseEvent(type);
      expect([listSounds(app), app.getState().isPlaying]).toEqual([[], false]);
    },
  );

  it('only the song resumes after a call, with no use spent', async () => {
    await raiseEvent('interruptionBegan');
    await raiseEvent('interruptionEnded');
    expect([listSounds(app), app.getUseCount()]).toEqual([['A'], 1]);
  });

  it.each(['interruptionBegan', 'remoteToggle'])(
    '%s stops the metronome over a paused song',
    async (type) => {
      await app.playerActions.pausePlayback();
      await raiseEvent(type);
      expect(listSounds(app)).toEqual([]);
    },
  );

  it('next on the lock screen changes only the song', async () => {
    await app.platformActions.pressNext();
    expect(listSounds(app)).toEqual(['B', 'metronome']);
  });
});

it('stops the metronome on a call that begins while the song is pausing', async () => {
  const app = await launchPlayer();
  await startSong(app);
  await startMetronome(app);
  app.getState().pausePlayback();
  await app.platformActions.raiseEvent({ type: 'interruptionBegan' });
  expect(listSounds(app)).toEqual([]);
});
