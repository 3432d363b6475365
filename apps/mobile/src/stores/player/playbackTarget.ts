import type { Song } from '@tactwell/core/library';
import { getCurrentSongId, type PlaybackQueue } from '@tactwell/core/playback';
import type { PlaybackTarget } from '@/services/player/playerEngine';
import type { Track } from '@/services/player/SongPlayer';
import type { LibraryStore } from '../library/libraryStore';
import type { PlayerState } from './playerState';

function findCurrentSong(library: LibraryStore, queue: PlaybackQueue | null): Song | undefined {
  const songId = queue && getCurrentSongId(queue);
  return songId === null ? undefined : library.getState().songsById.get(songId);
}

export function getPlaybackTarget(
  library: LibraryStore,
  { queue, nextQueue, positionMs }: PlayerState,
): PlaybackTarget | null {
  const song = findCurrentSong(library, queue);
  if (!song) return null;

  const nextSong = findCurrentSong(library, nextQueue);
  if (nextSong === song) return { song, nextSong: undefined, isRepeating: true, positionMs };
  return { song, nextSong, isRepeating: queue.mode === 'repeatOne', positionMs };
}

export async function createTrack(library: LibraryStore, song: Song): Promise<Track> {
  const { getPlaybackUri, getArtworkUri } = library.getState();
  const [uri, artworkUri] = await Promise.all([getPlaybackUri(song), getArtworkUri(song)]);
  const { id: songId, title, artist, album, durationMs } = song;
  return { songId, uri, title, artist, album, artworkUri, durationMs };
}
