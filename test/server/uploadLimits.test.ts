import { readFile } from 'node:fs/promises';
import { encodeWav } from '@dev/audio/encodeWav.ts';
import { describe, expect, it } from 'vitest';
import {
  createRecordingForm,
  createTuneWav,
  PHONE_CLIP_URL,
  postRecording,
} from './support/recordings.ts';
import { createTestBackend } from './support/testServer.ts';

const { startServer } = await createTestBackend();
const serverUrl = await startServer({ MAX_QUEUED_RECOGNITIONS: '2' });
const phoneClip = await readFile(PHONE_CLIP_URL);
const oversizedFile = new Uint8Array(5 * 2 ** 20 + 1);

function createClipWithSampleCount(sampleCount) {
  const clip = Buffer.from(phoneClip);
  clip.writeUInt32BE(sampleCount, clip.lastIndexOf('stsz') + 12);
  return clip;
}

function postBody(body, headers = {}) {
  return fetch(`${serverUrl}/recognize`, { method: 'POST', body, headers, duplex: 'half' });
}

async function expectError(response, statusCode, message) {
  expect(response.status).toBe(statusCode);
  expect((await response.json()).message).toContain(message);
}

describe('POST /recognize', () => {
  it.each([
    ['a file over 5 MiB', oversizedFile, 413, '5 MiB'],
    ['31 seconds of audio', createTuneWav(1, { durationSeconds: 31 }), 413, '30 seconds'],
    ['an empty file', new Uint8Array(), 415, 'not MP3, M4A, WAV'],
    ['text', Buffer.from('These are lyrics'), 415, 'not MP3, M4A, WAV'],
    ['a WAV file without samples', encodeWav(new Float32Array(), 8000), 415, 'no samples'],
    ['a sample rate of 1 Hz', encodeWav(new Float32Array(10), 1), 415, 'sample rate is 1 Hz'],
    ['a truncated MP4 file', phoneClip.subarray(0, 20_000), 415, 'incomplete'],
    ['a damaged MP4 index', createClipWithSampleCount(2 ** 31), 415, 'stsz'],
  ])('refuses %s', async (_, file, statusCode, message) => {
    await expectError(await postRecording(serverUrl, file), statusCode, message);
  });

  it('accepts 30 seconds of audio', async () => {
    const response = await postRecording(serverUrl, createTuneWav(1, { durationSeconds: 30 }));
    expect(response.status).toBe(200);
  });

  it('refuses an oversized upload that declares no length', async () => {
    const { body, headers } = new Response(createRecordingForm(oversizedFile));
    await expectError(await postBody(body, headers), 413, '5 MiB');
  });

  it.each([
    ['no body', undefined],
    ['an empty form', new FormData()],
    ['a file in another field', createRecordingForm(phoneClip, 'sample')],
  ])('names the expected field when given %s', async (_, body) => {
    await expectError(await postBody(body), 400, 'the field "audio"');
  });

  it('refuses a multipart body that ends early', async () => {
    const form = new Response(createRecordingForm(phoneClip));
    const truncatedBody = (await form.arrayBuffer()).slice(0, 1000);
    await expectError(
      await postBody(truncatedBody, form.headers),
      400,
      'multipart body is invalid',
    );
  });

  it('refuses recordings only while the queue is full', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postRecording(serverUrl, phoneClip)),
    );

    await expectError(
      responses.find(({ ok }) => !ok),
      503,
      'queue is full',
    );
    expect((await postRecording(serverUrl, phoneClip)).status).toBe(200);
  });
});
