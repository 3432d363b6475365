import type { Song } from '@tactwell/core/library';
import { skipFailedSongs, type PlaybackQueue, type SkipDirection } from '@tactwell/core/playback';
import { AUDIO_START_ERROR_MESSAGE } from '@/services/audio/audioSession';
import { logFailure } from '@/services/logging';
import type { PlaybackStorage } from '@/services/player/playbackStorage';
import { createPlayerEngine } from '@/services/player/playerEngine';
import type { LibraryStore } from '../library/libraryStore';
import type { UseReservation } from '../plan/usageStore';
import type { StoreDependencies } from '../StoreDependencies';
import { createAttempt, getFailureMessage, type AttemptOutcome } from './playbackAttempt';
import { createTrack, getPlaybackTarget } from './playbackTarget';
import { getQueueState, type PlayerState } from './playerState';

interface Dependencies extends StoreDependencies {
  library: LibraryStore;
  storage: PlaybackStorage;
  get: () => PlayerState;
  set: (changes: Partial<PlayerState>) => void;
}

/** Applies the player store's changes to the engine, the audio session and storage, and back. */
export function createPlaybackController(dependencies: Dependencies) {
  const { services, audioSession, toast, library, storage, get, set } = dependencies;
  let attempt = createAttempt();
  let lastPlayedSong: Song | undefined;

  const audioClient = audioSession.registerClient('player', {
    onInterrupt: pauseEngine,
    onResume: resumePlayback,
  });
  const engine = createPlayerEngine(services.songPlayer, {
    getTarget: () => getPlaybackTarget(library, get()),
    createTrack: (song) => createTrack(library, song),
    onProgress: handleProgress,
    onSongEnd: handleSongEnd,
    onSongFailure: handleSongFailure,
    onError: handleError,
  });

  /** Runs once for each attempt, because every change republishes the whole library. */
  function markFailedSongs() {
    void library.getState().setSongsAvailable([...attempt.failedSongsById.keys()], false);
  }

  function beginAttempt(direction: SkipDirection, reservation?: UseReservation) {
    markFailedSongs();
    attempt = createAttempt(direction, attempt.reservations.concat(reservation ?? []));
  }

  function endAttempt(outcome: AttemptOutcome) {
    if (outcome === 'stopped') for (const reservation of attempt.reservations) reservation.refund();
    markFailedSongs();
    const message = getFailureMessage(attempt, outcome);
    if (message !== null) toast.getState().showError(message);
    attempt = createAttempt();
  }

  function saveQueue(queue: PlaybackQueue, positionMs: number) {
    set({ ...getQueueState(queue), positionMs });
    storage.savePlayback(get());
  }

  /** Goes to the start of the current song of `queue`. */
  function changeSong(queue: PlaybackQueue) {
    saveQueue(queue, 0);
    engine.requestSeek();
  }

  /** `queue` must keep the current song, which continues undisturbed. */
  function changeOrder(queue: PlaybackQueue) {
    saveQueue(queue, get().positionMs);
    void engine.requestSync();
  }

  function seekTo(positionMs: number) {
    set({ positionMs });
    void storage.saveCursor(get());
    engine.requestSeek();
  }

  async function startEngine() {
    const isActive = await audioClient.activate();
    if (isActive && get().isPlaying) await engine.setPlaying(true);
  }

  function resumePlayback() {
    if (get().isPlaying || get().currentSongId === null) return;
    set({ isPlaying: true });
    startEngine().catch(handleError);
  }

  async function pauseEngine() {
    set({ isPlaying: false });
    await engine.setPlaying(false);
    if (get().isPlaying) return;
    endAttempt('stopped');
    void storage.saveCursor(get());
  }

  function pausePlayback() {
    // iOS refuses to deactivate the session while the player still runs.
    audioClient.deactivate(pauseEngine());
  }

  function handleProgress(song: Song, positionMs: number) {
    endAttempt('played');
    // Once for each song, so that a failing save is not repeated on every progress event.
    if (song !== lastPlayedSong) void library.getState().setSongsAvailable([song.id], true);
    lastPlayedSong = song;
    set({ positionMs });
    storage.saveProgress(get());
  }

  function handleSongEnd() {
    const { nextQueue } = get();
    if (nextQueue) saveQueue(nextQueue, 0);
    else stopPlayback();
  }

  function handleSongFailure(song: Song) {
    const { failedSongsById, direction } = attempt;
    failedSongsById.set(song.id, song);
    const queue = skipFailedSongs(get().queue, failedSongsById, direction, Math.random);
    if (queue) changeSong(queue);
    else stopPlayback();
  }

  function stopPlayback() {
    pausePlayback();
    seekTo(0);
  }

  function handleError(error: unknown) {
    logFailure('control the song player', error);
    if (!get().isPlaying) return;
    pausePlayback();
    toast.getState().showError(AUDIO_START_ERROR_MESSAGE);
  }

  return {
    beginAttempt,
    changeSong,
    changeOrder,
    seekTo,
    resumePlayback,
    pausePlayback,
    stopPlayback,
    requestSync: engine.requestSync,
  };
}
