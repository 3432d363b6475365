// Runs the stores on the phone adapter and the library's own JavaScript, over a fake native module.

import { DeviceEventEmitter, Platform } from 'react-native';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { emitTrackPlayerEvent, resetTrackPlayer, trackPlayer } from '../phone/fakes/trackPlayer.js';
import { createNativeSongPlayer } from '@/native/player/nativeSongPlayer';
import { launchPlayer } from './launchPlayer.ts';

vi.mock('react-native-track-player', () => import('react-native-track-player/src/index.ts'));
vi.mock('react-native/Libraries/Image/resolveAssetSource', () => ({ default: vi.fn() }));
vi.mock('react-native', async () => {
  const { EventEmitter } = await import('node:events');
  return {
    AppRegistry: { registerHeadlessTask: vi.fn() },
    DeviceEventEmitter: new EventEmitter(),
    NativeModules: {},
    Platform: { OS: 'android' },
  };
});

let app;

beforeEach(async () => {
  vi.useFakeTimers();
  app = await launchPlayer('ABC', { songPlayer: createNativeSongPlayer() });
  await app.playerActions.playSong('A');
});

afterEach(() => {
  vi.useRealTimers();
  DeviceEventEmitter.removeAllListeners();
  Platform.OS = 'android';
  resetTrackPlayer();
});

function emitEvent(name, payload) {
  emitTrackPlayerEvent(name, payload);
  return vi.advanceTimersByTimeAsync(1000);
}

function listTitles() {
  return trackPlayer.tracks.map(({ title }) => title);
}

it('gives the player the current song and the next, with times in seconds', () => {
  expect(trackPlayer.tracks).toMatchObject([
    { url: 'content://songs/A', title: 'A', artist: 'Artist', duration: 60 },
    { url: 'content://songs/B' },
  ]);
});

it('refills the player when it advances', async () => {
  trackPlayer.activeIndex = 1;
  await emitEvent('playback-active-track-changed');
  expect([app.getState().currentSongId, listTitles()]).toEqual(['B', ['B', 'C']]);
});

it.each(['error', 'none'])('skips a song that ends up in the state %s', async (state) => {
  trackPlayer.state = state;
  await emitEvent('playback-state');
  expect(app.library.getState().songsById.get('A').isAvailable).toBe(false);
});

it("uses the player's own mode for repeat one", async () => {
  await app.playerActions.cycleMode();
  expect(trackPlayer.repeatMode).toBe(1);
});

it('seeks from the lock screen', async () => {
  await emitEvent('remote-seek', { position: 12.5 });
  expect([app.getState().positionMs, trackPlayer.position]).toEqual([12_500, 12.5]);
});

it('accepts a player that an earlier JavaScript instance set up', async () => {
  await expect(createNativeSongPlayer().setUp()).resolves.toBeUndefined();
});

it.each([
  ['android', 'a call', [{ paused: true }], 'paused'],
  ['android', 'the end of a call', [{ paused: true }, { paused: false }], 'playing'],
  ['android', "another app's music", [{ paused: true, permanent: true }], 'paused'],
  [
    'ios',
    'a call that forbids resuming',
    [{ paused: true }, { paused: true, permanent: true }],
    'paused',
  ],
  ['ios', 'the late end of an earlier call', [{ paused: true, permanent: true }], 'playing'],
])('on %s, follows %s', async (platform, _description, payloads, expectedState) => {
  Platform.OS = platform;
  for (const payload of payloads) await emitEvent('remote-duck', payload);
  expect(trackPlayer.state).toBe(expectedState);
});
