import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import {
  advanceSeconds,
  launchRecognition,
  respondWithMatch,
  respondWithNoMatch,
} from '@test/recognition/launchRecognition.ts';

function launchKeepListening(responses, spentUseCount = 0) {
  return launchRecognition({ mode: 'keepListening', responses, spentUseCount });
}

it('records every 15 s while responses are pending', async () => {
  const app = await launchKeepListening([respondWithMatch('A', { delayMs: 19_000 })]);
  app.recorder.latencyMs = 300;
  await app.listenForSeconds(50);
  expect(app.getStartSeconds()).toEqual([0, 15, 30, 45]);
});

it('stops after 40 cycles, within 10 minutes', async () => {
  const app = await launchKeepListening([respondWithNoMatch]);
  app.usage.setState({ reserveUse: () => ({ refund() {} }) });
  await app.listenForSeconds(600);
  expect(app.recorder.recordings).toHaveLength(40);
  expect(app.getState().status).toBe('idle');
});

it.each([
  ['A, no match, A', respondWithNoMatch, ['A']],
  ['A, B, A', respondWithMatch('B'), ['A', 'B', 'A']],
])('saves each change of track in %s', async (_name, secondResponse, expectedTitles) => {
  const app = await launchKeepListening([
    respondWithMatch('A'),
    secondResponse,
    respondWithMatch('A'),
  ]);
  await app.listenForSeconds(41);
  expect(app.getHistoryTitles()).toEqual(expectedTitles);
  expect(app.getUseCount()).toBe(3);
});

it('leaves the last match on screen after a cycle with no match', async () => {
  const app = await launchKeepListening([respondWithMatch('A'), respondWithNoMatch]);
  await app.listenForSeconds(26);
  expect(app.getState().result.track.title).toBe('A');
});

it('applies responses in recording order', async () => {
  const app = await launchKeepListening([
    respondWithMatch('A', { delayMs: 18_000 }),
    respondWithMatch('B'),
  ]);
  await app.listenForSeconds(29);
  expect(app.getHistoryTitles()).toEqual(['B', 'A']);
  expect(app.getState().result.track.title).toBe('B');
});

it.each([
  ['offline', {}],
  ['recordingFailed', { failsStart: true }],
])('stops on %s', async (type, recorderSettings) => {
  const app = await launchKeepListening([]);
  Object.assign(app.recorder, recorderSettings);
  await app.listenForSeconds(60);
  expect(app.getState()).toMatchObject({ status: 'idle', result: { type } });
  expect(app.getStartSeconds()).toEqual([0]);
});

it('opens the paywall once at the limit, after the pending response', async () => {
  const responses = [respondWithMatch('A'), respondWithMatch('B', { delayMs: 12_000 })];
  const app = await launchKeepListening(responses, 8);
  const handlePaywall = vi.fn(app.getHistoryTitles);
  app.usage.subscribe((state, previous) => {
    if (state.paywallRequest !== previous.paywallRequest) handlePaywall();
  });

  await app.listenForSeconds(90);
  expect(app.getStartSeconds()).toEqual([0, 15]);
  expect(handlePaywall.mock.results).toEqual([{ type: 'return', value: ['B', 'A'] }]);
  expect(app.getState()).toMatchObject({ status: 'idle', result: { track: { title: 'B' } } });
});

it('opens no paywall when stopped while the last response is pending', async () => {
  const app = await launchKeepListening([respondWithMatch('A', { delayMs: 12_000 })], 9);
  await app.listenForSeconds(16);
  app.getState().stopListening();
  await advanceSeconds(30);
  expect(app.usage.getState().paywallRequest).toBeNull();
});

it('stops when the other mode is chosen', async () => {
  const app = await launchKeepListening([respondWithNoMatch]);
  await app.listenForSeconds(5);
  app.getState().selectMode('once');
  await advanceSeconds(1);
  expect(app.recorder.isRecording()).toBe(false);
});

it('spends one use a request and releases everything, after any sequence of taps', async () => {
  const tapGapsMs = fc.array(fc.oneof(fc.nat(1500), fc.nat(30_000)), { maxLength: 8 });
  const property = fc.asyncProperty(tapGapsMs, fc.nat(900), async (gapsMs, latencyMs) => {
    vi.useRealTimers();
    const app = await launchKeepListening([respondWithMatch('A', { delayMs: 7000 })]);
    app.recorder.latencyMs = latencyMs;
    for (const gapMs of gapsMs) {
      app.getState().toggleListening();
      await vi.advanceTimersByTimeAsync(gapMs);
      expect(app.getState().result?.type).not.toBe('recordingFailed');
    }
    app.getState().stopListening();
    await advanceSeconds(30);

    expect(app.getUseCount()).toBe(app.fetch.mock.calls.length);
    expect(app.recorder.isRecording()).toBe(false);
    expect(app.recorder.recordings.filter(({ isDeleted }) => !isDeleted)).toEqual([]);
    expect(app.audioPlatform.state.getState().isScreenAwake).toBe(false);
  });
  await fc.assert(property, { numRuns: 40 });
});

it('opens no paywall if the limit is lifted while a response is pending', async () => {
  const responses = [respondWithMatch('A', { delayMs: 10_000 })];
  const app = await launchRecognition({ mode: 'keepListening', responses, spentUseCount: 9 });
  await app.listenForSeconds(17);
  await app.purchase.getState().purchasePlan('weekly');
  await advanceSeconds(5);
  expect([app.getState().status, app.usage.getState().paywallRequest]).toEqual(['idle', null]);
});
