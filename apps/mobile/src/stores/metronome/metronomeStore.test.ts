import { afterEach, expect, it, vi } from 'vitest';
import { launchStores } from '@test/support/launchStores.ts';

afterEach(() => vi.useRealTimers());

it('restores the last settings after a relaunch, stopped', async () => {
  const { metronome, storage } = await launchStores();
  await metronome.getState().startPlayback();
  metronome.getState().changeSettings({ bpm: 93, clickSound: 'cowbell' });
  await vi.waitUntil(() => storage.items.has('metronomeSettings'));

  const relaunched = await launchStores({ storage });
  expect(relaunched.metronome.getState()).toMatchObject({
    status: 'stopped',
    settings: { bpm: 93, clickSound: 'cowbell' },
  });
});

it('ignores a second start while the first is under way', async () => {
  const { metronome, audio } = await launchStores();
  await Promise.all([metronome.getState().startPlayback(), metronome.getState().startPlayback()]);
  expect(audio.countEndlessSources()).toBe(1);
});

it('reports a start that the platform refuses', async () => {
  const { metronome, audioPlatform, toast } = await launchStores();
  vi.spyOn(audioPlatform, 'setSessionActive').mockRejectedValueOnce(new Error('In a call'));
  await metronome.getState().startPlayback();
  expect(metronome.getState().status).toBe('stopped');
  expect(toast.getState().toast.message).toMatch(/^Couldn’t start/);
});

it('shows the current tempo in the notification', async () => {
  const { metronome, audioPlatform } = await launchStores();
  await metronome.getState().startPlayback();
  metronome.getState().changeSettings({ bpm: 96 });
  await expect
    .poll(() => audioPlatform.state.getState().notification?.subtitle)
    .toBe('96 BPM in 4/4');
});

it('passes a drag to the engine at most every 250 ms', async () => {
  const { metronome, audio } = await launchStores();
  await metronome.getState().startPlayback();
  const createBuffer = vi.spyOn(audio.context, 'createBuffer');
  vi.useFakeTimers();
  for (let step = 1; step <= 100; step++) {
    metronome.getState().adjustSettings({ bpm: 120 + step });
    vi.advanceTimersByTime(10);
  }
  expect(createBuffer).toHaveBeenCalledTimes(5);
});

it('leaves a running metronome alone when the count-in changes', async () => {
  const { metronome, audio } = await launchStores();
  await metronome.getState().startPlayback();
  const createBuffer = vi.spyOn(audio.context, 'createBuffer');
  metronome.getState().changeSettings({ countInBars: 2 });
  expect(createBuffer).not.toHaveBeenCalled();
});
