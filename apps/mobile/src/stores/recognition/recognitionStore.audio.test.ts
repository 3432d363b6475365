import { expect, it } from 'vitest';
import { createSong } from '@test/player/launchPlayer.ts';
import {
  advanceSeconds,
  launchRecognition,
  respondWithMatch,
  respondWithNoMatch,
} from '@test/recognition/launchRecognition.ts';

async function launchWithSongPlaying() {
  const app = await launchRecognition({ mode: 'keepListening', responses: [respondWithNoMatch] });
  await app.library.getState().addSongs([createSong('A')]);
  app.player.getState().playSong('A');
  await advanceSeconds(1);
  return { ...app, isSongAudible: () => app.songPlayer.element.getAudibleUri() !== null };
}

it('keeps a song paused between cycles and resumes it for no use at the end', async () => {
  const app = await launchWithSongPlaying();
  await app.listenForSeconds(12);
  expect(app.isSongAudible()).toBe(false);

  app.getState().stopListening();
  await advanceSeconds(1);
  expect(app.isSongAudible()).toBe(true);
  expect(app.usage.getState().usage.counts.music).toBe(1);
});

it('resumes a song only after the call that ended listening', async () => {
  const app = await launchWithSongPlaying();
  await app.listenForSeconds(3);
  app.audioPlatform.raiseEvent({ type: 'interruptionBegan' });
  await advanceSeconds(5);
  expect(app.isSongAudible()).toBe(false);

  app.audioPlatform.raiseEvent({ type: 'interruptionEnded', shouldResume: true });
  await advanceSeconds(1);
  expect(app.isSongAudible()).toBe(true);
});

it('stops the metronome before recording and does not restart it', async () => {
  const app = await launchRecognition();
  await app.metronome.getState().startPlayback();
  await app.listenForSeconds(0);
  expect(app.metronome.getState().status).toBe('stopped');
  expect(app.recorder.recordings).toHaveLength(0);

  await advanceSeconds(20);
  expect(app.metronome.getState().status).toBe('stopped');
  expect(app.recorder.recordings).toHaveLength(1);
});

it.each([
  ['the limit', 10, true],
  ['the permission', 0, false],
])('interrupts nothing when refused by %s', async (_name, spentUseCount, isGranted) => {
  const app = await launchRecognition({ spentUseCount });
  app.permissions.requestPermission.mockResolvedValue(isGranted);
  await app.metronome.getState().startPlayback();
  await app.listenForSeconds(1);
  expect(app.metronome.getState().status).toBe('playing');
});

it('starts another sound only after the recorder has stopped', async () => {
  const app = await launchRecognition();
  app.recorder.latencyMs = 500;
  await app.listenForSeconds(3);
  void app.metronome.getState().startPlayback();
  await advanceSeconds(0.4);
  expect(app.getState().status).toBe('idle');
  expect(app.metronome.getState().status).toBe('starting');

  await advanceSeconds(0.2);
  expect(app.metronome.getState().status).toBe('playing');
});

it('stops on a call and does not resume after it', async () => {
  const app = await launchRecognition({ mode: 'keepListening' });
  await app.listenForSeconds(3);
  app.audioPlatform.raiseEvent({ type: 'interruptionBegan' });
  app.audioPlatform.raiseEvent({ type: 'interruptionEnded', shouldResume: true });
  await advanceSeconds(30);
  expect(app.recorder.recordings).toMatchObject([{ isActive: false }]);
  expect(app.getState()).toMatchObject({ status: 'idle', result: null });
});

it('keeps the screen awake between the cycles of a run', async () => {
  const app = await launchRecognition({ mode: 'keepListening', responses: [respondWithNoMatch] });
  await app.listenForSeconds(12);
  expect(app.audioPlatform.state.getState().isScreenAwake).toBe(true);
});

it('releases the audio session without waiting for the response', async () => {
  const app = await launchRecognition({ responses: [respondWithMatch('A', { delayMs: 5000 })] });
  await app.listenForSeconds(11);
  expect(app.audioPlatform.state.getState()).toMatchObject({
    isScreenAwake: false,
    isFocusHeld: false,
  });
});

it('resumes no song if the headphones are unplugged while the recorder stops', async () => {
  const app = await launchWithSongPlaying();
  app.recorder.latencyMs = 500;
  await app.listenForSeconds(3);
  void app.metronome.getState().startPlayback();
  app.audioPlatform.raiseEvent({ type: 'headphonesDisconnected' });
  await advanceSeconds(1);
  expect(app.isSongAudible()).toBe(false);
});

it('forgets an interruption whose end was never reported', async () => {
  const app = await launchWithSongPlaying();
  app.mixer.getState().changeChannel('rain', { isOn: true });
  await app.mixer.getState().startPlayback();
  app.audioPlatform.raiseEvent({ type: 'interruptionBegan' });
  await app.listenForSeconds(3);
  expect(app.audioPlatform.state.getState().notification).toBeNull();
});
