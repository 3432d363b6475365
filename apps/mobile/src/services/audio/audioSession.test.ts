import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createOfflineAudio } from '@test/support/offlineAudio.ts';
import { createSimulatedAudioPlatform } from '@dev/audio/simulatedAudioPlatform';
import { createAudioSession } from './audioSession';

const CLIENT_IDS = ['metronome', 'mixer', 'player', 'recorder'];
const SOUND_IDS = ['metronome', 'mixer', 'player'];

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Creates a session with four minimal clients and starts `initialIds` in order. */
async function startClients(...initialIds) {
  const audio = createOfflineAudio();
  const platform = createSimulatedAudioPlatform(vi.fn(() => audio.context));
  const session = createAudioSession(platform);
  const runningIds = new Set();
  const clients = {};

  async function activateClient(id) {
    if (!(await clients[id].activate())) return;
    runningIds.add(id);
    if (id === 'player') platform.requestPlayerFocus();
  }

  for (const id of CLIENT_IDS) {
    clients[id] = session.registerClient(id, {
      onInterrupt: () => void runningIds.delete(id),
      onResume: () => void activateClient(id),
    });
    clients[id].setNotificationText({ title: id, subtitle: id });
  }
  platform.connectPlayer({ onSystemEvent: session.handlePlayerEvent });

  const phone = {
    audio,
    platform,
    session,
    session,
    clients,
    getState: platform.state.getState,
    getRunningIds: () => CLIENT_IDS.filter((id) => runningIds.has(id)),
    startClient: (id) => Promise.all([activateClient(id), vi.advanceTimersByTimeAsync(1000)]),
    async stopClient(id) {
      runningIds.delete(id);
      clients[id].deactivate();
      await vi.advanceTimersByTimeAsync(1000);
    },
    async raiseEvent(type, shouldResume = true) {
      platform.raiseEvent({ type, shouldResume });
      await vi.advanceTimersByTimeAsync(1000);
    },
  };
  for (const id of initialIds) await phone.startClient(id);
  return phone;
}

it('opens no audio until a client starts', async () => {
  const phone = await startClients();
  await vi.runAllTimersAsync();
  expect(phone.platform.createContext).not.toHaveBeenCalled();
  expect(phone.getState()).toBe(phone.platform.state.getInitialState());
});

it.each([
  ['a call stops everything', ['interruptionBegan'], []],
  [
    'the end of a call resumes the song and mix',
    ['interruptionBegan', 'interruptionEnded'],
    ['mixer', 'player'],
  ],
  ['unplugging stops everything', ['headphonesDisconnected'], []],
  [
    'unplugging during a call cancels the resume',
    ['interruptionBegan', 'headphonesDisconnected', 'interruptionEnded'],
    [],
  ],
  ['a headset press stops everything', ['remoteToggle'], []],
  [
    'a second headset press resumes the song and mix',
    ['remoteToggle', 'remoteToggle'],
    ['mixer', 'player'],
  ],
  ['remote pause stops everything', ['remotePause'], []],
  ['remote play resumes the song and mix', ['remotePause', 'remotePlay'], ['mixer', 'player']],
  [
    'a call does not resume what was paused before it',
    ['remotePause', 'interruptionBegan', 'interruptionEnded'],
    [],
  ],
])('%s', async (_, eventTypes, expectedIds) => {
  const phone = await startClients(...SOUND_IDS);
  for (const type of eventTypes) await phone.raiseEvent(type);
  expect(phone.getRunningIds()).toEqual(expectedIds);
});

it('resumes nothing after a call if the system forbids it', async () => {
  const phone = await startClients('mixer');
  await phone.raiseEvent('interruptionBegan');
  await phone.raiseEvent('interruptionEnded', false);
  expect(phone.getRunningIds()).toEqual([]);
});

it('plays the loaded song on remote play if nothing was paused', async () => {
  const phone = await startClients();
  await phone.raiseEvent('remotePlay');
  expect(phone.getRunningIds()).toEqual(['player']);
});

it('treats a remote play reported by both libraries as one press', async () => {
  const phone = await startClients('mixer');
  await phone.raiseEvent('remotePause');
  await phone.raiseEvent('remotePlay');
  expect(phone.getRunningIds()).toEqual(['mixer']);
});

it('is active from the moment that a client starts until it stops', async () => {
  const phone = await startClients();
  void phone.clients.metronome.activate();
  expect(phone.session.isActive()).toBe(true);
  await phone.stopClient('metronome');
  expect(phone.session.isActive()).toBe(false);
});

it('cancels a start that is interrupted before it completes', async () => {
  const phone = await startClients();
  const activation = phone.clients.metronome.activate();
  await phone.raiseEvent('headphonesDisconnected');
  expect(await activation).toBe(false);
});

it('suspends the context on the audio clock while timers are paused', async () => {
  const phone = await startClients('metronome');
  phone.clients.metronome.deactivate();
  await vi.advanceTimersByTimeAsync(0);
  phone.audio.advanceClockTo(0.2);
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.audio.context.state).toBe('suspended');
});

describe('recording', () => {
  it('interrupts every sound', async () => {
    const phone = await startClients(...SOUND_IDS, 'recorder');
    expect(phone.getRunningIds()).toEqual(['recorder']);
  });

  it('resumes the song and mix when it ends', async () => {
    const phone = await startClients(...SOUND_IDS, 'recorder');
    await phone.stopClient('recorder');
    expect(phone.getRunningIds()).toEqual(['mixer', 'player']);
  });

  it('delays every new sound until the recorder has stopped', async () => {
    const phone = await startClients('recorder');
    const stopSlowly = () => new Promise((resolve) => setTimeout(resolve, 500));
    phone.session.registerClient('recorder', { onInterrupt: stopSlowly });
    void phone.clients.player.activate();
    void phone.clients.mixer.activate();
    await vi.advanceTimersByTimeAsync(499);
    expect(phone.getState().isSessionActive).toBe(false);
  });

  it('ends when a sound starts', async () => {
    const phone = await startClients('mixer', 'recorder', 'metronome');
    expect(phone.getRunningIds()).toEqual(['metronome', 'mixer']);
  });

  it('ends on a call, and the mix then waits for the end of the call', async () => {
    const phone = await startClients('mixer', 'recorder');
    await phone.raiseEvent('interruptionBegan');
    expect(phone.getRunningIds()).toEqual([]);
    await phone.raiseEvent('interruptionEnded');
    expect(phone.getRunningIds()).toEqual(['mixer']);
  });
});

describe('the notification', () => {
  it('names the metronome and the mixer together', async () => {
    const phone = await startClients(...SOUND_IDS);
    expect(phone.getState().notification.title).toBe('metronome and mixer');
  });

  it('offers Play for a mix that remote pause stopped', async () => {
    const phone = await startClients('metronome', 'mixer');
    await phone.raiseEvent('remotePause');
    expect(phone.getState().notification).toMatchObject({ title: 'mixer', isPlaying: false });
  });
});

describe('after any sequence of actions', () => {
  const actionsArbitrary = fc.array(
    fc.oneof(
      fc.tuple(fc.constantFrom('startClient', 'stopClient'), fc.constantFrom(...CLIENT_IDS)),
      fc.tuple(
        fc.constant('raiseEvent'),
        fc.constantFrom(
          'interruptionBegan',
          'interruptionEnded',
          'headphonesDisconnected',
          'remotePause',
          'remotePlay',
          'remoteToggle',
          'notificationDismissed',
        ),
      ),
    ),
    { maxLength: 20, size: 'max' },
  );

  function assertAfterActions(checkPhone) {
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const phone = await startClients();
      for (const [method, argument] of actions) await phone[method](argument);
      await checkPhone(phone, (...ids) => ids.some((id) => phone.getRunningIds().includes(id)));
    });
    return fc.assert(property, { numRuns: 200 });
  }

  it('the platform holds focus for running clients unless the player does', () =>
    assertAfterActions((phone, isAnyRunning) => {
      fc.pre(isAnyRunning(...CLIENT_IDS));
      expect(phone.getState().isFocusHeld).toBe(!isAnyRunning('player'));
    }));

  it('the context runs only for the metronome and the mixer', () =>
    assertAfterActions((phone, isAnyRunning) => {
      expect(phone.audio.context.state === 'running').toBe(isAnyRunning('metronome', 'mixer'));
    }));

  it('the screen stays awake only for the metronome and the recorder', () =>
    assertAfterActions((phone, isAnyRunning) => {
      expect(phone.getState().isScreenAwake).toBe(isAnyRunning('metronome', 'recorder'));
    }));

  it('stopping every client releases everything', () =>
    assertAfterActions(async (phone) => {
      for (const id of CLIENT_IDS) await phone.stopClient(id);
      expect(phone.getState()).toEqual(phone.platform.state.getInitialState());
    }));
});
