import { vi } from 'vitest';
import { launchStores } from '../support/launchStores.ts';

const URI_PREFIX = 'content://songs/';

/** Longer than the double tap window and the audio output's drain time. */
const SETTLE_TIME_MS = 1000;

export function createSong(id) {
  return {
    id,
    source: 'scanned',
    fileUri: URI_PREFIX + id,
    title: id,
    artist: 'Artist',
    durationMs: 60_000,
    addedAt: 0,
    isAvailable: true,
  };
}

/** Launches the stores with a song for each of `songIds`. It needs fake timers. */
export async function launchPlayer(songIds = 'ABC', serviceOverrides = {}) {
  const app = await launchStores(serviceOverrides);
  const { element } = app.songPlayer;
  const getSongId = (uri) => uri?.slice(URI_PREFIX.length) ?? null;
  if (songIds.length > 0) await app.library.getState().addSongs([...songIds].map(createSong));

  /** Returns `actions` as functions that resolve once all their effects have run. */
  function withSettling(actions) {
    return new Proxy(
      {},
      {
        get:
          (_target, name) =>
          (...args) =>
            Promise.all([actions[name](...args), vi.advanceTimersByTimeAsync(SETTLE_TIME_MS)]),
      },
    );
  }

  return {
    ...app,
    playerActions: withSettling(app.player.getState()),
    libraryActions: withSettling(app.library.getState()),
    metronomeActions: withSettling(app.metronome.getState()),
    platformActions: withSettling(app.audioPlatform),
    elementActions: withSettling(element),
    relaunch: () => launchPlayer('', { storage: app.storage }),
    getState: app.player.getState,
    getAudibleId: () => getSongId(element.getAudibleUri()),
    getLoadedIds: () => element.loadedUris.map(getSongId),
    getElementPositionMs: () => element.currentTime * 1000,
    getUseCount: () => app.usage.getState().usage.counts.music,
    getToastMessage: () => app.toast.getState().toast?.message,
    setMissingFiles(missingIds) {
      element.missingUris = new Set([...missingIds].map((id) => URI_PREFIX + id));
    },
  };
}

/** Launches the stores with the songs A, B and C, and taps `songId` in `mode`. */
export async function launchPlaying(songId, { mode = 'sequential', missingIds = '' } = {}) {
  const app = await launchPlayer();
  app.setMissingFiles(missingIds);
  while (app.getState().queue.mode !== mode) await app.playerActions.cycleMode();
  await app.playerActions.playSong(songId);
  return app;
}
