import { readFile } from 'node:fs/promises';
import expectedSamples from '@test/library/samples/expected.json';
import { createTuneWav, PHONE_CLIP_URL } from '@test/server/support/recordings.ts';
import { describe, expect, it } from 'vitest';
import { AudioTooLongError } from './audioErrors.ts';
import { decodeAudio } from './decodeAudio.ts';

// At this rate, a sample count is a duration in milliseconds.
const options = { outputSampleRate: 1000, maxDurationSeconds: 30 };

describe('decodeAudio', () => {
  it.each([
    'Track 10.mp3',
    '03 Harbour Lamps.m4a',
    'lossless.m4a',
    'really-m4a.mp3',
    'studio-24bit.wav',
    'etude.flac',
    'zebra crossing.ogg',
    'night-bus.opus',
  ])('decodes all of %s', async (fileName) => {
    const { durationMs } = expectedSamples.find(({ file }) => file === fileName);
    const samples = await decodeAudio(await readFile(`test/library/samples/${fileName}`), options);

    expect(Math.abs(samples.length - durationMs)).toBeLessThan(100);
  });

  it('decodes a file that is a view of a larger buffer', async () => {
    const file = createTuneWav(1, { durationSeconds: 1 });
    const view = Buffer.concat([Buffer.alloc(8), file]).subarray(8);

    expect(await decodeAudio(view, options)).toEqual(await decodeAudio(file, options));
  });

  it('refuses an MP4 file longer than maxDurationSeconds', async () => {
    const file = await readFile(PHONE_CLIP_URL);
    await expect(decodeAudio(file, { ...options, maxDurationSeconds: 9 })).rejects.toThrow(
      AudioTooLongError,
    );
  });
});
