import { createEmptyQueue, createQueue, getCurrentSongId, type PlaybackQueue } from './queue.ts';
import type { RandomSource } from './shuffle.ts';

/** Up to this position, Previous goes back a song. After it, Previous restarts the song. */
const MAX_GO_BACK_POSITION_MS = 3000;

export type SkipDirection = 'forward' | 'backward';

type SongPredicate = (songId: string) => boolean;

/** Moves to the next song that satisfies `isEligible`. Returns null if playback must stop. */
export function moveToNext(
  queue: PlaybackQueue,
  random: RandomSource,
  isEligible: SongPredicate = () => true,
): PlaybackQueue | null {
  const { songIds, playOrder, currentIndex, mode } = queue;
  const nextIndex = playOrder.findIndex((id, index) => index > currentIndex && isEligible(id));
  if (nextIndex !== -1) return { ...queue, currentIndex: nextIndex };

  const eligibleIds = playOrder.filter(isEligible);
  const [firstId] = eligibleIds;
  if (mode === 'sequential' || firstId === undefined) return null;
  if (mode === 'repeatOne') return createQueue(songIds, firstId, mode, random);

  // A new shuffled order opens with the song just played only if there is no other.
  const otherIds = eligibleIds.filter((id) => id !== getCurrentSongId(queue));
  const openingId = otherIds[Math.floor(random() * otherIds.length)] ?? firstId;
  return createQueue(songIds, openingId, mode, random);
}

/** Returns `queue` itself if the current song is to restart. */
export function moveToPrevious(queue: PlaybackQueue, positionMs: number): PlaybackQueue {
  if (positionMs > MAX_GO_BACK_POSITION_MS || queue.currentIndex === 0) return queue;
  return { ...queue, currentIndex: queue.currentIndex - 1 };
}

/** Moves past `failedSongIds`, forward if nothing is left behind. Returns null to stop. */
export function skipFailedSongs(
  queue: PlaybackQueue,
  failedSongIds: Pick<ReadonlySet<string>, 'has'>,
  direction: SkipDirection,
  random: RandomSource,
): PlaybackQueue | null {
  const isUntried: SongPredicate = (id) => !failedSongIds.has(id);

  if (direction === 'backward') {
    const earlierIds = queue.playOrder.slice(0, queue.currentIndex);
    const earlierIndex = earlierIds.map(isUntried).lastIndexOf(true);
    if (earlierIndex !== -1) return { ...queue, currentIndex: earlierIndex };
  }
  return moveToNext(queue, random, isUntried);
}

/**
 * Removes the songs that fail `isRetained`. Removing the current song moves to the next.
 * If there is none, `hasEnded` is true and the last remaining song is current.
 */
export function retainSongs(
  queue: PlaybackQueue,
  isRetained: SongPredicate,
  random: RandomSource,
): { queue: PlaybackQueue; hasEnded: boolean } {
  const currentSongId = getCurrentSongId(queue);
  if (currentSongId === null || queue.songIds.every(isRetained)) return { queue, hasEnded: false };

  const { mode } = queue;
  const songIds = queue.songIds.filter(isRetained);
  if (songIds.length === 0) return { queue: createEmptyQueue(mode), hasEnded: true };

  const moved = isRetained(currentSongId) ? queue : moveToNext(queue, random, isRetained);
  const { playOrder, currentIndex } = moved ?? queue;
  return {
    queue: {
      songIds,
      playOrder: playOrder.filter(isRetained),
      currentIndex: playOrder.slice(0, currentIndex + 1).filter(isRetained).length - 1,
      mode,
    },
    hasEnded: moved === null,
  };
}
