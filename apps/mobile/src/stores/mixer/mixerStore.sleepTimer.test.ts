import { afterEach, expect, it, vi } from 'vitest';
import { launchPlayingMixer } from '@test/mixer/launchMixer.ts';

afterEach(() => vi.useRealTimers());

async function launchWithOneMinuteTimer() {
  const app = await launchPlayingMixer();
  app.actions.setTimer(1);
  return app;
}

async function expectSessionReleased({ state }) {
  await expect.poll(state.getState, { timeout: 5000 }).toEqual(state.getInitialState());
}

it('ends on the audio clock and releases the session', async () => {
  const { getStatus, audio, audioPlatform } = await launchWithOneMinuteTimer();
  audio.advanceClockTo(60);
  expect(getStatus()).toBe('stopped');
  await expectSessionReleased(audioPlatform);
});

it('leaves the session to a running metronome', async () => {
  const { metronome, audio, audioPlatform } = await launchWithOneMinuteTimer();
  await metronome.getState().startPlayback();
  audio.advanceClockTo(60);
  await expect
    .poll(audioPlatform.state.getState)
    .toMatchObject({ isSessionActive: true, notification: { title: 'Metronome' } });
});

it('keeps counting through a pause', async () => {
  const { getStatus, actions, audio, advanceWallClock } = await launchWithOneMinuteTimer();
  actions.stopPlayback();
  advanceWallClock(45);
  await actions.startPlayback();
  audio.advanceClockTo(14.9);
  expect(getStatus()).toBe('playing');
  audio.advanceClockTo(15);
  expect(getStatus()).toBe('stopped');
});

it('ends while the mix is interrupted', async () => {
  const { getStatus, actions, audioPlatform } = await launchPlayingMixer();
  vi.useFakeTimers();
  actions.setTimer(1);
  audioPlatform.raiseEvent({ type: 'remotePause' });
  vi.advanceTimersByTime(60_000);
  expect(getStatus()).toBe('stopped');
});

it('does not resume after a call that outlasted it with timers frozen', async () => {
  const { getStatus, audioPlatform, advanceWallClock } = await launchWithOneMinuteTimer();
  audioPlatform.raiseEvent({ type: 'interruptionBegan' });
  advanceWallClock(61);
  audioPlatform.raiseEvent({ type: 'interruptionEnded', shouldResume: true });
  expect(getStatus()).toBe('stopped');
  await expectSessionReleased(audioPlatform);
});

it('does not stop a mix that is played after the deadline', async () => {
  const { getStatus, actions, audio, advanceWallClock } = await launchWithOneMinuteTimer();
  actions.stopPlayback();
  advanceWallClock(61);
  await actions.startPlayback();
  audio.advanceClockTo(100);
  expect(getStatus()).toBe('playing');
});

it.each([null, 15])('plays past the old deadline after being set to %s', async (minutes) => {
  const { actions, audio, getStatus } = await launchPlayingMixer();
  vi.useFakeTimers();
  actions.setTimer(1);
  actions.setTimer(minutes);
  vi.advanceTimersByTime(100_000);
  audio.advanceClockTo(100);
  expect(getStatus()).toBe('playing');
});

it('continues when a mix is loaded', async () => {
  const { actions, advanceWallClock } = await launchWithOneMinuteTimer();
  advanceWallClock(20);
  actions.loadLayers([{ soundId: 'fan', volume: 1 }]);
  expect(actions.getRemainingSeconds()).toBe(40);
});
