import { launchStores } from '../support/launchStores.ts';
import { createConstantAudio } from './offlineMixer.ts';

/** Launches the stores with rain turned on and a wall clock that moves only on request. */
export async function launchMixer() {
  let nowMs = new Date('2027-03-01T12:00:00').getTime();
  const app = await launchStores({
    audio: createConstantAudio(),
    getCurrentDate: () => new Date(nowMs),
  });
  app.mixer.getState().changeChannel('rain', { isOn: true });

  return {
    ...app,
    actions: { ...app.mixer.getState(), ...app.sleepTimer.getState() },
    getStatus: () => app.mixer.getState().status,
    getUseCount: () => app.usage.getState().usage.counts.noise,
    /** Leaves JavaScript timers and the audio clock where they are. */
    advanceWallClock(seconds: number) {
      nowMs += seconds * 1000;
    },
  };
}

export async function launchPlayingMixer() {
  const app = await launchMixer();
  await app.actions.startPlayback();
  return app;
}
