import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { findOnsetTimes } from '../support/onsets.ts';
import { getStoredValues } from './fakes/asyncStorage';
import { audioSystem, emitAudioEvent, SAMPLE_RATE, sessionOptions } from './fakes/audioApiModule';
import { audioEngine } from './fakes/audioEngine';
import { backupExcludedPaths } from './fakes/fileSystem';
import { emitHeadphonesDisconnected } from './fakes/headphones';
import { keepAwake } from './fakes/keepAwake';
import { mountApp, pressButton, runAndSettle } from './support/app';

const DEFAULT_BPM = 120;
const IDLE_AUDIO_SYSTEM = { isSessionActive: false, isFocusHeld: false, notification: null };
const UUID_V4 = /[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}/;

function getPlayingLoops() {
  return audioEngine.startedSources.filter((source) => source.loop && source.stopTime === null);
}

function expectStopped() {
  expect(getPlayingLoops()).toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
}

function disconnectHeadphones() {
  if (Platform.OS === 'android') emitHeadphonesDisconnected();
  else emitAudioEvent('routeChange', { reason: 'OldDeviceUnavailable' });
}

beforeEach(mountApp);

test("launching leaves other apps' audio alone", () => {
  expect(audioSystem).toEqual(IDLE_AUDIO_SYSTEM);
});

test("deactivating the iOS audio session does not restart another app's music", () => {
  expect(sessionOptions).toEqual({ category: 'playback', mode: 'default', notifiesOthers: false });
});

test("only iOS excludes the database's directory from backups", () => {
  expect(backupExcludedPaths.has('/app/Library/Application Support')).toBe(Platform.OS === 'ios');
});

test("only Android focuses a dialog's input again once the modal is shown", async () => {
  const focusTextInput = jest.spyOn(TextInput.State, 'focusTextInput');
  await pressButton('Save preset');
  await pressButton('Cancel');

  expect(focusTextInput).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a saved preset reaches native storage with a UUID', async () => {
  await pressButton('Save preset');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Scales');
  await pressButton('Save');

  expect(getStoredValues().find((value) => value.includes('Scales'))).toMatch(UUID_V4);
});

describe('a started metronome', () => {
  beforeEach(() => pressButton('Start'));

  afterEach(async () => {
    if (screen.queryByRole('button', { name: 'Stop' })) await pressButton('Stop');
  });

  test('plays one loop into the output of a running context', () => {
    const loops = getPlayingLoops();

    expect(loops).toHaveLength(1);
    expect(loops[0].output.gain.value).toBeGreaterThan(0);
    expect(loops[0].output.output).toBe(audioEngine.context.destination);
    expect(audioEngine.context.state).toBe('running');
  });

  test("has a click on every beat, at the device's sample rate", () => {
    const [{ buffer }] = getPlayingLoops();
    const beatSeconds = 60 / DEFAULT_BPM;
    const onsetTimes = findOnsetTimes(buffer.getChannelData(0), buffer.sampleRate);

    expect(buffer.sampleRate).toBe(SAMPLE_RATE);
    expect(onsetTimes).toHaveLength(buffer.duration / beatSeconds);
    onsetTimes.forEach((time, index) => expect(time).toBeCloseTo(index * beatSeconds, 3));
  });

  test('sets loopEnd past the buffer, because the native engine truncates it', () => {
    const [{ buffer, loopEnd }] = getPlayingLoops();

    expect(loopEnd).toBeGreaterThan(buffer.duration);
  });

  test('holds the audio session and focus', () => {
    expect(audioSystem).toMatchObject({ isSessionActive: true, isFocusHeld: true });
  });

  test('keeps the screen awake', () => {
    expect(keepAwake.isActive).toBe(true);
  });

  test('shows the tempo in a notification', () => {
    expect(audioSystem.notification).toMatchObject({
      title: 'Metronome',
      artist: expect.stringContaining(`${DEFAULT_BPM} BPM`),
      state: 'playing',
    });
  });

  test('has a Pause button in the notification after a restart', async () => {
    await pressButton('Stop');
    await pressButton('Start');

    expect(audioSystem.notification.controls.pause).toBe(true);
  });

  test('releases everything on Stop', async () => {
    await pressButton('Stop');

    expectStopped();
    expect(audioEngine.context.state).toBe('suspended');
    expect(audioSystem).toEqual(IDLE_AUDIO_SYSTEM);
    expect(keepAwake.isActive).toBe(false);
  });

  test.each([
    ['a phone call', () => emitAudioEvent('interruption', { type: 'began', shouldResume: false })],
    ['Pause in the notification', () => emitAudioEvent('playbackNotificationPause')],
    ['disconnected headphones', disconnectHeadphones],
  ])('stops for %s', async (_description, emitEvent) => {
    await runAndSettle(emitEvent);

    expectStopped();
  });

  test.each([
    ['a notification chime', () => emitAudioEvent('duck')],
    ['connected headphones', () => emitAudioEvent('routeChange', { reason: 'NewDeviceAvailable' })],
  ])('keeps playing after %s', async (_description, emitEvent) => {
    await runAndSettle(emitEvent);

    expect(getPlayingLoops()).toHaveLength(1);
  });

  test('stays stopped when a phone call ends', async () => {
    await runAndSettle(() =>
      emitAudioEvent('interruption', { type: 'began', shouldResume: false }),
    );
    await runAndSettle(() => emitAudioEvent('interruption', { type: 'ended', shouldResume: true }));

    expectStopped();
  });
});
