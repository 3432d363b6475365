import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { launchPlayer } from '@test/player/launchPlayer.ts';
import { SONG_IDS, songIdArbitrary, songIdSetArbitrary } from '@test/player/queueArbitraries.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const BUTTON_ACTIONS = [
  'pausePlayback',
  'resumePlayback',
  'skipToNext',
  'skipToPrevious',
  'cycleMode',
];

const stepArbitrary = fc.record({
  action: fc.oneof(
    songIdArbitrary.map((id) => ['player', 'playSong', id]),
    songIdArbitrary.map((id) => ['library', 'deleteSong', id]),
    { arbitrary: fc.constantFrom(...BUTTON_ACTIONS).map((name) => ['player', name]), weight: 3 },
    fc.constant(['element', 'finishTrack']),
  ),
  // A number of microtasks lets the next step land between two of the player's commands.
  delay: fc.oneof(fc.constant('settled'), fc.nat(30)),
});

async function runStep(app, { action: [target, name, argument], delay }) {
  const actions = {
    player: app.getState(),
    library: app.library.getState(),
    element: app.songPlayer.element,
  };
  actions[target][name](argument);
  if (delay === 'settled') await vi.advanceTimersByTimeAsync(1000);
  else for (let tick = 0; tick < delay; tick++) await Promise.resolve();
}

/** Runs `checkApp` after random taps, deletes, mode changes and song ends, with missing files. */
function assertAfterSteps(checkApp) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 20, size: 'max' });
  const property = fc.asyncProperty(
    songIdSetArbitrary,
    stepsArbitrary,
    async (missingIds, steps) => {
      vi.spyOn(Math, 'random').mockImplementation(randomLcg(1));
      const app = await launchPlayer(SONG_IDS);
      app.setMissingFiles(missingIds);
      for (const step of steps) await runStep(app, step);
      await vi.advanceTimersByTimeAsync(1000);
      await checkApp(app, missingIds);
    },
  );
  return fc.assert(property, { numRuns: 100 });
}

it('the song that sounds is the one shown as playing', () =>
  assertAfterSteps((app) => {
    const { isPlaying, currentSongId } = app.getState();
    expect(app.getAudibleId() ?? 'none').toBe(isPlaying ? currentSongId : 'none');
  }));

it('the audio session is active exactly while a song plays', () =>
  assertAfterSteps((app) => {
    expect(app.audioPlatform.state.getState().isSessionActive).toBe(app.getState().isPlaying);
  }));

it('a queue holds each song of the library once', () =>
  assertAfterSteps((app) => {
    fc.pre(app.getState().currentSongId !== null);
    const libraryIds = [...app.library.getState().songsById.keys()];
    expect(app.getState().queue.playOrder.toSorted()).toEqual(libraryIds);
  }));

it('only missing songs are marked unavailable', () =>
  assertAfterSteps((app, missingIds) => {
    const { sortedSongs } = app.library.getState();
    expect(
      sortedSongs.filter(({ id, isAvailable }) => !isAvailable && !missingIds.has(id)),
    ).toEqual([]);
  }));

it('a relaunch restores the queue', () =>
  assertAfterSteps(async (app) => {
    expect((await app.relaunch()).getState().queue).toEqual(app.getState().queue);
  }));
