import { expect, it } from 'vitest';
import {
  advanceSeconds,
  createTrack,
  launchRecognition,
  respondWithMatch,
  respondWithNoMatch,
} from '@test/recognition/launchRecognition.ts';
import { respondWith } from '@test/support/fakeFetch.ts';

it('sends the sample as the multipart field "audio" after 10 s', async () => {
  const app = await launchRecognition();
  await app.listenForSeconds(9.5);
  expect(app.fetch).not.toHaveBeenCalled();
  await advanceSeconds(0.5);
  const [url, request] = app.fetch.mock.lastCall;
  expect(url).toBe('https://api.tactwell.invalid/recognize');
  expect([...request.body.keys()]).toEqual(['audio']);
});

it('sends the session token as a bearer header', async () => {
  const app = await launchRecognition();
  app.keychain.token = 'session-token';
  await app.listenForSeconds(10);
  expect(app.fetch.mock.lastCall[1].headers).toEqual({ Authorization: 'Bearer session-token' });
});

it('shows and saves a match for one use, then stops', async () => {
  const app = await launchRecognition({ responses: [respondWithMatch('A')] });
  await app.listenForSeconds(60);
  expect(app.getState()).toMatchObject({ status: 'idle', result: { track: createTrack('A') } });
  expect(app.getHistoryTitles()).toEqual(['A']);
  expect(app.getUseCount()).toBe(1);
});

it('saves the same track again in a new run', async () => {
  const app = await launchRecognition({ responses: [respondWithMatch('A')] });
  await app.listenForSeconds(11);
  await app.listenForSeconds(11);
  expect(app.getHistoryTitles()).toEqual(['A', 'A']);
});

it.each([
  ['no match', respondWithNoMatch],
  ['status 429', respondWithMatch('A', { status: 429 })],
  ['status 500', respondWithMatch('A', { status: 500 })],
  ['a body that is not JSON', respondWith('<html>')],
  ['a match after the timeout', respondWithMatch('A', { delayMs: 20_001 })],
])('treats %s as no match and spends a use', async (_name, response) => {
  const app = await launchRecognition({ responses: [response] });
  await app.listenForSeconds(60);
  expect(app.getState()).toMatchObject({ status: 'idle', result: { type: 'noMatch' } });
  expect(app.getHistoryTitles()).toEqual([]);
  expect(app.getUseCount()).toBe(1);
  expect(app.recorder.recordings).toMatchObject([{ isDeleted: true }]);
});

it('counts the timeout from sending', async () => {
  const app = await launchRecognition({ responses: [respondWithMatch('A', { delayMs: 19_999 })] });
  await app.listenForSeconds(29);
  expect(app.getState().status).toBe('identifying');
  await advanceSeconds(1);
  expect(app.getHistoryTitles()).toEqual(['A']);
});

it.each([
  ['the network is down', {}, 'offline'],
  ['the recorder cannot start', { failsStart: true }, 'recordingFailed'],
  ['the recorder cannot stop', { failsStop: true }, 'recordingFailed'],
  ['the sample is empty', { byteCount: 0 }, 'recordingFailed'],
])('refunds the use when %s', async (_name, recorderSettings, expectedType) => {
  const app = await launchRecognition();
  Object.assign(app.recorder, recorderSettings);
  await app.listenForSeconds(11);
  expect(app.getState()).toMatchObject({ status: 'idle', result: { type: expectedType } });
  expect(app.getUseCount()).toBe(0);
  expect(app.recorder.recordings).toMatchObject([{ isDeleted: true }]);
});

it('refunds the reserved use when stopped before sending', async () => {
  const app = await launchRecognition();
  await app.listenForSeconds(9);
  expect(app.getUseCount()).toBe(1);
  app.getState().stopListening();
  await advanceSeconds(5);
  expect(app.getUseCount()).toBe(0);
  expect(app.fetch).not.toHaveBeenCalled();
});

it('shows no error when the recorder rejects an early stop', async () => {
  const app = await launchRecognition();
  app.recorder.failsStop = true;
  await app.listenForSeconds(0.1);
  app.getState().stopListening();
  await advanceSeconds(1);
  expect(app.getState().result).toBeNull();
});

it('keeps the use and saves the match when stopped after sending', async () => {
  const app = await launchRecognition({ responses: [respondWithMatch('A', { delayMs: 5000 })] });
  await app.listenForSeconds(11);
  app.getState().stopListening();
  await advanceSeconds(5);
  expect(app.getHistoryTitles()).toEqual(['A']);
  expect(app.getUseCount()).toBe(1);
});

it('does not let the response to a stopped run disturb the next run', async () => {
  const app = await launchRecognition({ responses: [respondWith({}, { delayMs: 5000 })] });
  await app.listenForSeconds(11);
  app.getState().stopListening();
  await app.listenForSeconds(6);
  expect(app.getState()).toMatchObject({ status: 'listening', result: null });
});

it('starts one recording for a double tap', async () => {
  const app = await launchRecognition();
  app.getState().toggleListening();
  await advanceSeconds(0.2);
  app.getState().toggleListening();
  await advanceSeconds(1);
  expect(app.recorder.recordings).toMatchObject([{ isActive: true }]);
});

it('opens the paywall at the limit without asking for the microphone', async () => {
  const app = await launchRecognition({ spentUseCount: 10 });
  await app.listenForSeconds(1);
  expect(app.usage.getState().paywallRequest).toEqual({ feature: 'recognize' });
  expect(app.permissions.requestPermission).not.toHaveBeenCalled();
});

it('explains a denied microphone and spends no use', async () => {
  const app = await launchRecognition();
  app.permissions.requestPermission.mockResolvedValueOnce(false);
  await app.listenForSeconds(1);
  expect(app.getState()).toMatchObject({ status: 'idle', result: { type: 'microphoneDenied' } });
  expect(app.getUseCount()).toBe(0);
});

it('deletes leftover samples at launch', async () => {
  const app = await launchRecognition();
  expect(app.recorder.deleteAllRecordings).toHaveBeenCalledOnce();
});
