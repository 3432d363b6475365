import { readFile } from 'node:fs/promises';
import { decodeAudio } from '../audio/decodeAudio.ts';
import { SAMPLE_RATE } from '../fingerprint/spectrogram.ts';
import { fingerprintTrack, type TrackFingerprint } from '../fingerprint/trackFingerprint.ts';

export const MAX_TRACK_SECONDS = 3600;

export default async function fingerprintFile(path: string): Promise<TrackFingerprint> {
  const samples = await decodeAudio(await readFile(path), {
    outputSampleRate: SAMPLE_RATE,
    maxDurationSeconds: MAX_TRACK_SECONDS,
    // MP3 has no signature, and rippers leave padding before the first frame.
    defaultFormat: /\.mp3$/i.test(path) ? 'mp3' : undefined,
  });
  const fingerprint = fingerprintTrack(samples);
  if (fingerprint.landmarks.length === 0) throw new Error('The audio is silent or too short');
  return fingerprint;
}
