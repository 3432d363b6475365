// react-native-track-player's native module.

import { DeviceEventEmitter, NativeModules } from 'react-native';

export const trackPlayer = {};

export function resetTrackPlayer() {
  const initialState = { isSetUp: false, tracks: [], activeIndex: 0, state: 'none', position: 0 };
  Object.assign(trackPlayer, initialState);
}

export function emitTrackPlayerEvent(name, payload) {
  DeviceEventEmitter.emit(name, payload);
}

function setState(state) {
  trackPlayer.state = state;
  emitTrackPlayerEvent('playback-state', { state });
}

function createError(code) {
  return Object.assign(new Error(code), { code });
}

const commands = {
  updateOptions: (options) => Object.assign(trackPlayer, { options }),
  setRepeatMode: (repeatMode) => Object.assign(trackPlayer, { repeatMode }),
  seekTo: (position) => Object.assign(trackPlayer, { position }),
  reset: () => Object.assign(trackPlayer, { tracks: [], activeIndex: 0, state: 'none' }),
  load: (track) => trackPlayer.tracks.splice(trackPlayer.activeIndex, 1, track),
  add: (tracks) => trackPlayer.tracks.push(...tracks),
  removeUpcomingTracks: () => trackPlayer.tracks.splice(trackPlayer.activeIndex + 1),
  remove([index]) {
    trackPlayer.tracks.splice(index, 1);
    if (index < trackPlayer.activeIndex) trackPlayer.activeIndex--;
  },
  play: () => setState('playing'),
  pause: () => setState('paused'),
  getPlaybackState: () => ({ state: trackPlayer.state }),
  getProgress: () => ({ position: trackPlayer.position }),
  getActiveTrack: () => trackPlayer.tracks[trackPlayer.activeIndex] ?? null,
  getActiveTrackIndex: () => (trackPlayer.tracks.length > 0 ? trackPlayer.activeIndex : null),
};

NativeModules.TrackPlayerModule = {
  CAPABILITY_PLAY: 'play',
  CAPABILITY_PAUSE: 'pause',
  CAPABILITY_SEEK_TO: 'seek',
  CAPABILITY_SKIP_TO_NEXT: 'next',
  CAPABILITY_SKIP_TO_PREVIOUS: 'previous',
  REPEAT_OFF: 0,
  REPEAT_TRACK: 1,
  addListener() {},
  removeListeners() {},
  async setupPlayer() {
    if (trackPlayer.isSetUp) throw createError('player_already_initialized');
    trackPlayer.isSetUp = true;
  },
};

for (const [name, runCommand] of Object.entries(commands)) {
  NativeModules.TrackPlayerModule[name] = async (...args) => {
    if (!trackPlayer.isSetUp) throw createError('player_not_initialized');
    return runCommand(...args);
  };
}

resetTrackPlayer();
