import { Platform } from 'react-native';
import TrackPlayer, { Event } from 'react-native-track-player';
import type { SongPlayerHandlers } from '@/services/player/SongPlayer';

const STATUS_EVENTS = [
  Event.PlaybackState,
  Event.PlaybackActiveTrackChanged,
  Event.PlaybackProgressUpdated,
] as const;

const REMOTE_EVENTS = [
  [Event.RemotePlay, 'remotePlay'],
  [Event.RemotePause, 'remotePause'],
  [Event.RemoteStop, 'remotePause'],
  [Event.RemoteToggle, 'remoteToggle'],
] as const;

export function addTrackPlayerListeners(handlers: SongPlayerHandlers): void {
  const { onStatusChange, onSystemEvent, onRemoteNext, onRemotePrevious, onRemoteSeek } = handlers;

  for (const event of STATUS_EVENTS) TrackPlayer.addEventListener(event, onStatusChange);
  for (const [event, type] of REMOTE_EVENTS) {
    TrackPlayer.addEventListener(event, () => onSystemEvent({ type }));
  }
  TrackPlayer.addEventListener(Event.RemoteNext, onRemoteNext);
  TrackPlayer.addEventListener(Event.RemotePrevious, onRemotePrevious);
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => onRemoteSeek(position * 1000));

  // `permanent` is a final loss of focus on Android, but the end of an interruption on iOS.
  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
    const hasBegun = paused && (!permanent || Platform.OS === 'android');
    if (hasBegun) onSystemEvent({ type: 'interruptionBegan' });
    if (!paused || permanent) onSystemEvent({ type: 'interruptionEnded', shouldResume: !paused });
  });
}
