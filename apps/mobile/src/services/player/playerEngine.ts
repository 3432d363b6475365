import type { Song } from '@tactwell/core/library';
import pLimit from 'p-limit';
import type { SongPlayer, SongPlayerStatus, Track } from './SongPlayer';

/** What the phone's player should hold. */
export interface PlaybackTarget {
  song: Song;
  /** Never `song` itself, so that the player's current song tells whether it has advanced. */
  nextSong: Song | undefined;
  isRepeating: boolean;
  /** Applied after a load and after `requestSeek`. */
  positionMs: number;
}

interface PlayerEngineOptions {
  getTarget: () => PlaybackTarget | null;
  createTrack: (song: Song) => Promise<Track>;
  onProgress: (song: Song, positionMs: number) => void;
  onSongEnd: () => void;
  /** The song's file is missing or cannot be decoded. */
  onSongFailure: (song: Song) => void;
  /** The player rejected a command. */
  onError: (error: unknown) => void;
}

/**
 * Keeps `player` in step with the target. Each synchronization reads the player's status and the
 * newest target afresh, so a late event or an overtaken request has nothing stale to apply.
 */
export function createPlayerEngine(player: SongPlayer, options: PlayerEngineOptions) {
  const { getTarget, createTrack, onProgress, onSongEnd, onSongFailure, onError } = options;
  const enqueue = pLimit(1);
  let queuedSync: Promise<void> | undefined;
  let appliedTarget: PlaybackTarget | null = null;
  let isSetUp = false;
  let isSeekPending = false;
  let isPlaying = false;
  let shouldPlay = false;

  function reportStatus({ songId, state, positionMs }: SongPlayerStatus) {
    if (!appliedTarget || isSeekPending) return;
    if (songId !== appliedTarget.song.id) onSongEnd();

    const song = getTarget()?.song;
    if (!isPlaying || song?.id !== songId) return;
    if (state === 'playing') onProgress(song, positionMs);
    if (state === 'ended') onSongEnd();
    if (state === 'failed') onSongFailure(song);
  }

  async function applyTarget(target: PlaybackTarget, status: SongPlayerStatus) {
    const { song, nextSong, isRepeating, positionMs } = target;
    const previous = appliedTarget;
    const hasStopped = status.state === 'ended' || status.state === 'failed';
    const needsLoad = status.songId !== song.id || (hasStopped && shouldPlay);
    const needsSeek = needsLoad || isSeekPending;
    isSeekPending = false;
    // If a command rejects, what the player holds is unknown.
    appliedTarget = null;

    if (needsLoad) {
      await player.loadTrack(await createTrack(song));
    } else if (song !== previous?.song && song !== previous?.nextSong) {
      await player.updateMetadata(await createTrack(song));
    }
    if (needsSeek) await player.seekTo(positionMs);
    if (isRepeating !== previous?.isRepeating) await player.setRepeat(isRepeating);
    if (needsLoad || !previous || nextSong !== previous.nextSong) {
      await player.setNextTrack(nextSong && (await createTrack(nextSong)));
    }
    appliedTarget = target;
  }

  async function synchronize() {
    if (!isSetUp) {
      // A restored song stays out of the player, and off the lock screen, until it is played.
      if (!shouldPlay) return;
      await player.setUp();
      isSetUp = true;
    }

    const status = await player.getStatus();
    reportStatus(status);
    if (isPlaying && !shouldPlay) {
      await player.pause();
      isPlaying = false;
    }

    const target = getTarget();
    if (target) {
      await applyTarget(target, status);
    } else if (status.songId !== null) {
      appliedTarget = null;
      await player.clearTracks();
    }

    // A pending seek means that the target changed meanwhile, and another run is queued.
    if (!isPlaying && shouldPlay && !isSeekPending) {
      await player.play();
      isPlaying = true;
    }
  }

  /** Resolves when the player is in step. It never rejects. */
  function requestSync(): Promise<void> {
    queuedSync ??= enqueue(() => {
      queuedSync = undefined;
      return synchronize().catch(onError);
    });
    return queuedSync;
  }

  return {
    requestSync,

    /** Call after any change of song or position that the player did not make itself. */
    requestSeek(): void {
      isSeekPending = true;
      void requestSync();
    },

    setPlaying(isRequested: boolean): Promise<void> {
      shouldPlay = isRequested;
      return requestSync();
    },
  };
}
