import { Platform } from 'react-native';
import TrackPlayer, {
  RepeatMode,
  State,
  type Track as NativeTrack,
} from 'react-native-track-player';
import type { SongPlayer, SongPlayerStatus, Track } from '@/services/player/SongPlayer';
import { setUpTrackPlayer } from './setUpTrackPlayer';
import { addTrackPlayerListeners } from './trackPlayerEvents';

const STATUS_BY_STATE: Partial<Record<State, SongPlayerStatus['state']>> = {
  [State.Playing]: 'playing',
  [State.Ended]: 'ended',
  [State.Error]: 'failed',
  // KotlinAudio overwrites Error with None if a track fails in the update that advances to it.
  [State.None]: Platform.OS === 'android' ? 'failed' : 'idle',
};

function convertTrack({ songId, uri, artworkUri, durationMs, ...tags }: Track): NativeTrack {
  return { ...tags, songId, url: uri, artwork: artworkUri, duration: durationMs / 1000 };
}

async function getStatus(): Promise<SongPlayerStatus> {
  // The track is read last: the player may advance in between, but never from a failed track.
  const { state } = await TrackPlayer.getPlaybackState();
  const { position } = await TrackPlayer.getProgress();
  const track = await TrackPlayer.getActiveTrack();
  if (!track) return { songId: null, state: 'idle', positionMs: 0 };
  return {
    songId: track.songId as string,
    state: STATUS_BY_STATE[state] ?? 'idle',
    positionMs: Math.max(Math.round(position * 1000), 0),
  };
}

async function removeInactiveTracks(): Promise<void> {
  await TrackPlayer.removeUpcomingTracks();
  if ((await TrackPlayer.getActiveTrackIndex()) === 1) await TrackPlayer.remove(0);
}

export function createNativeSongPlayer(): SongPlayer {
  // Android runs this task on every start of its service, so listeners are not added in it.
  TrackPlayer.registerPlaybackService(() => () => Promise.resolve());

  return {
    registerHandlers: addTrackPlayerListeners,
    setUp: setUpTrackPlayer,
    getStatus,
    async loadTrack(track) {
      await removeInactiveTracks();
      await TrackPlayer.load(convertTrack(track));
    },
    async setNextTrack(track) {
      await removeInactiveTracks();
      if (track) await TrackPlayer.add(convertTrack(track));
    },
    updateMetadata: (track) => TrackPlayer.updateNowPlayingMetadata(convertTrack(track)),
    async setRepeat(isRepeating) {
      await TrackPlayer.setRepeatMode(isRepeating ? RepeatMode.Track : RepeatMode.Off);
    },
    play: TrackPlayer.play,
    pause: TrackPlayer.pause,
    seekTo: (positionMs) => TrackPlayer.seekTo(positionMs / 1000),
    clearTracks: TrackPlayer.reset,
  };
}
