import type { SongPlayer, SongPlayerStatus, Track } from '@/services/player/SongPlayer';
import type { SimulatedAudioPlatform } from '../audio/simulatedAudioPlatform';

const STATUS_EVENTS = ['playing', 'timeupdate', 'ended', 'error'];

function makeAsync<Args extends unknown[], Result>(command: (...args: Args) => Result) {
  return (...args: Args) => Promise.resolve(command(...args));
}

/** Plays through `element`. Like the phone's player, it advances to the next track by itself. */
export function createAudioElementPlayer(
  element: HTMLAudioElement,
  audioPlatform: SimulatedAudioPlatform,
): SongPlayer {
  let currentTrack: Track | undefined;
  let nextTrack: Track | undefined;
  let shouldPlay = false;

  function startElement() {
    // It rejects if a load or a pause overtakes it, and for a bad file, which the status reports.
    element.play().catch(() => undefined);
  }

  function loadTrack(track: Track) {
    currentTrack = track;
    nextTrack = undefined;
    element.src = track.uri;
    if (shouldPlay) startElement();
  }

  function getState(): SongPlayerStatus['state'] {
    if (element.error) return 'failed';
    if (element.ended) return 'ended';
    return !element.paused && element.readyState >= element.HAVE_FUTURE_DATA ? 'playing' : 'idle';
  }

  element.addEventListener('ended', () => {
    if (nextTrack && shouldPlay) loadTrack(nextTrack);
  });

  return {
    registerHandlers(handlers) {
      audioPlatform.connectPlayer(handlers);
      for (const type of STATUS_EVENTS) element.addEventListener(type, handlers.onStatusChange);
    },
    setUp: () => Promise.resolve(),
    getStatus: makeAsync(() => ({
      songId: currentTrack?.songId ?? null,
      state: getState(),
      positionMs: Math.round(element.currentTime * 1000),
    })),
    loadTrack: makeAsync(loadTrack),
    setNextTrack: makeAsync((track) => {
      nextTrack = track;
    }),
    updateMetadata: () => Promise.resolve(),
    setRepeat: makeAsync((isRepeating) => {
      element.loop = isRepeating;
    }),
    play: makeAsync(() => {
      audioPlatform.requestPlayerFocus();
      shouldPlay = true;
      startElement();
    }),
    pause: makeAsync(() => {
      shouldPlay = false;
      element.pause();
    }),
    seekTo: makeAsync((positionMs) => {
      element.currentTime = positionMs / 1000;
    }),
    clearTracks: makeAsync(() => {
      currentTrack = undefined;
      nextTrack = undefined;
    }),
  };
}
