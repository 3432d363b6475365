import type { PlaybackMode } from './mode.ts';
import { shuffleItems, type RandomSource } from './shuffle.ts';

export interface PlaybackQueue {
  /** The songs in the order that the library listed them when one was tapped. */
  songIds: string[];
  /** The same songs in the order that they play. It differs from `songIds` only in shuffle. */
  playOrder: string[];
  /** An index into `playOrder`. */
  currentIndex: number;
  mode: PlaybackMode;
}

export function createEmptyQueue(mode: PlaybackMode): PlaybackQueue {
  return { songIds: [], playOrder: [], currentIndex: 0, mode };
}

/** `songIds` must contain `currentSongId`. A shuffled order begins with it. */
export function createQueue(
  songIds: string[],
  currentSongId: string,
  mode: PlaybackMode,
  random: RandomSource,
): PlaybackQueue {
  if (mode !== 'shuffle') {
    return { songIds, playOrder: songIds, currentIndex: songIds.indexOf(currentSongId), mode };
  }
  const otherSongIds = songIds.filter((id) => id !== currentSongId);
  const playOrder = [currentSongId].concat(shuffleItems(otherSongIds, random));
  return { songIds, playOrder, currentIndex: 0, mode };
}

export function getCurrentSongId({ playOrder, currentIndex }: PlaybackQueue): string | null {
  return playOrder[currentIndex] ?? null;
}

export function changeMode(
  queue: PlaybackQueue,
  mode: PlaybackMode,
  random: RandomSource,
): PlaybackQueue {
  const currentSongId = getCurrentSongId(queue);
  if (currentSongId === null) return createEmptyQueue(mode);
  return createQueue(queue.songIds, currentSongId, mode, random);
}
