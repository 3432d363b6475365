import { describe, expect, it, vi } from 'vitest';
import { launchMixer, launchPlayingMixer } from '@test/mixer/launchMixer.ts';

function spendAllUses({ usage }) {
  while (usage.getState().hasUsesLeft('noise')) usage.getState().reserveUse('noise');
}

describe('Play', () => {
  it('spends one use for each press', async () => {
    const { actions, getUseCount } = await launchPlayingMixer();
    actions.stopPlayback();
    await actions.startPlayback();
    expect(getUseCount()).toBe(2);
  });

  it('ignores a second press while starting', async () => {
    const { actions, getUseCount } = await launchMixer();
    const starts = [actions.startPlayback(), actions.startPlayback()];
    expect(getUseCount()).toBe(1);
    await Promise.all(starts);
  });

  it('does not wait for a second sound to be decoded', async () => {
    const { actions, audio, getStatus } = await launchMixer();
    await vi.waitFor(() => expect(audio.context.decodeAudioData).toHaveBeenCalled());
    audio.context.decodeAudioData.mockReturnValue(new Promise(() => {}));
    actions.changeChannel('fan', { isOn: true });
    actions.startPlayback();
    await expect.poll(getStatus).toBe('playing');
  });

  it('spends a use if an interruption came before the first sound', async () => {
    const { actions, audioPlatform, getStatus, getUseCount } = await launchMixer();
    const interruptedStart = actions.startPlayback();
    audioPlatform.raiseEvent({ type: 'headphonesDisconnected' });
    await interruptedStart;
    await actions.startPlayback();
    expect([getStatus(), getUseCount()]).toEqual(['playing', 1]);
  });

  it('opens the paywall at the limit', async () => {
    const app = await launchMixer();
    spendAllUses(app);
    await app.actions.startPlayback();
    expect(app.getStatus()).toBe('stopped');
    expect(app.usage.getState().paywallRequest).toEqual({ feature: 'noise' });
  });

  it('spends nothing if the platform refuses', async () => {
    const { actions, audioPlatform, toast, getUseCount } = await launchMixer();
    vi.spyOn(audioPlatform, 'setSessionActive').mockRejectedValueOnce(new Error('In a call'));
    await actions.startPlayback();
    expect(getUseCount()).toBe(0);
    expect(toast.getState().toast.message).toMatch(/^Couldn’t start/);
  });

  it('spends nothing if the only sound cannot be decoded', async () => {
    const { actions, audio, toast, getUseCount } = await launchMixer();
    audio.context.decodeAudioData.mockRejectedValue(new Error('Out of memory'));
    actions.loadLayers([{ soundId: 'fan', volume: 1 }]);
    await actions.startPlayback();
    expect(getUseCount()).toBe(0);
    expect(toast.getState().toast.message).toMatch(/^Couldn’t load Fan/);
  });
});

describe('edits', () => {
  it('leave the audio session alone while paused', async () => {
    const { actions, audioPlatform } = await launchMixer();
    actions.loadLayers([{ soundId: 'fan', volume: 1 }]);
    await new Promise(setImmediate);
    expect(audioPlatform.state.getState()).toEqual(audioPlatform.state.getInitialState());
  });

  it('spend no use while playing', async () => {
    const { actions, getStatus, getUseCount } = await launchPlayingMixer();
    actions.loadLayers([{ soundId: 'fan', volume: 1 }]);
    actions.changeChannel('wind', { isOn: true });
    expect([getStatus(), getUseCount()]).toEqual(['playing', 1]);
  });

  it('pause when the last layer is turned off', async () => {
    const { actions, getStatus } = await launchPlayingMixer();
    actions.changeChannel('rain', { isOn: false });
    expect(getStatus()).toBe('stopped');
  });

  it('appear in the notification', async () => {
    const { actions, audioPlatform } = await launchPlayingMixer();
    actions.changeChannel('cafe', { isOn: true });
    await expect
      .poll(() => audioPlatform.state.getState().notification.subtitle)
      .toBe('Rain, Café');
  });
});

describe('at the daily limit', () => {
  it.each([
    [{ type: 'interruptionBegan' }, { type: 'interruptionEnded', shouldResume: true }],
    [{ type: 'remotePause' }, { type: 'remotePlay' }],
  ])('pauses on %o and resumes on %o', async (pauseEvent, resumeEvent) => {
    const app = await launchPlayingMixer();
    spendAllUses(app);
    app.audioPlatform.raiseEvent(pauseEvent);
    expect(app.getStatus()).toBe('interrupted');
    app.audioPlatform.raiseEvent(resumeEvent);
    await expect.poll(app.getStatus).toBe('playing');
  });

  it('plays on a press after unplugged headphones, even if the first attempt fails', async () => {
    const app = await launchPlayingMixer();
    spendAllUses(app);
    app.audioPlatform.raiseEvent({ type: 'headphonesDisconnected' });
    vi.spyOn(app.audioPlatform, 'setSessionActive').mockRejectedValueOnce(new Error('In a call'));
    await app.actions.startPlayback();
    await app.actions.startPlayback();
    expect(app.getStatus()).toBe('playing');
  });
});
