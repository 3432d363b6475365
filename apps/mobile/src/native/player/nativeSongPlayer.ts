import type { SongPlayer } from '@/services/player/SongPlayer';

export function createNativeSongPlayer(): SongPlayer {
  return {};
}
