import { onTestFinished, vi } from 'vitest';
import { respondWith } from '../support/fakeFetch.ts';
import { launchStores } from '../support/launchStores.ts';

export function createTrack(title) {
  return { providerTrackId: `id-${title}`, title, artist: 'Artist', links: {} };
}

export function respondWithMatch(title, options) {
  return respondWith({ matched: true, ...createTrack(title) }, options);
}

export const respondWithNoMatch = respondWith({ matched: false });

export function advanceSeconds(seconds) {
  return vi.advanceTimersByTimeAsync(seconds * 1000);
}

/** Launches the stores on fake timers. Requests get `responses` in order; the last one repeats. */
export async function launchRecognition({ mode = 'once', responses = [], spentUseCount = 0 } = {}) {
  const app = await launchStores();
  vi.useFakeTimers({ now: new Date(2030, 0, 1, 12) });
  onTestFinished(() => vi.useRealTimers());
  const launchTimeMs = Date.now();

  for (const response of responses) app.fetch.mockImplementationOnce(response);
  if (responses.length > 0) app.fetch.mockImplementation(responses.at(-1));
  for (let index = 0; index < spentUseCount; index++) app.usage.getState().reserveUse('recognize');
  app.recognition.getState().selectMode(mode);

  return {
    ...app,
    getState: app.recognition.getState,
    getUseCount: () => app.usage.getState().usage.counts.recognize,
    getHistoryTitles: () => app.history.getState().matches.map(({ title }) => title),
    getStartSeconds: () =>
      app.recorder.recordings.map(({ startTimeMs }) => (startTimeMs - launchTimeMs) / 1000),

    async listenForSeconds(seconds) {
      void app.recognition.getState().startListening();
      await advanceSeconds(seconds);
    },
  };
}
