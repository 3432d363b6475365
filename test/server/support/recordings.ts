import { RECOGNIZE_AUDIO_FIELD } from '@tactwell/core/api';
import { encodeWav } from '../../../dev/audio/encodeWav.ts';
import { generateTune } from '../../../dev/tunes/generateTune.ts';

/** Ten seconds of the first demo track as a phone saves them: AAC in MP4, with the index last. */
export const PHONE_CLIP_URL = new URL('../fixtures/demoTrackClip.m4a', import.meta.url);

export function createTuneWav(
  seed: number,
  { startSeconds = 0, durationSeconds = 10, sampleRate = 8000 } = {},
) {
  const samples = generateTune({
    seed,
    durationSeconds: startSeconds + durationSeconds,
    sampleRate,
  });
  return encodeWav(samples.subarray(Math.round(startSeconds * sampleRate)), sampleRate);
}

export function createRecordingForm(file: Uint8Array, fieldName = RECOGNIZE_AUDIO_FIELD): FormData {
  const form = new FormData();
  form.append(fieldName, new Blob([new Uint8Array(file)]), 'recording');
  return form;
}

export function postRecording(serverUrl: string, file: Uint8Array, headers?: HeadersInit) {
  return fetch(`${serverUrl}/recognize`, {
    method: 'POST',
    body: createRecordingForm(file),
    headers,
  });
}
