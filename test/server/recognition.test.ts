import { readFile } from 'node:fs/promises';
import { encodeWav } from '@dev/audio/encodeWav.ts';
import { loadDemoCatalog } from '@dev/server/demoCatalog.ts';
import {
  DEMO_TRACK_WITH_ALL_LINKS,
  DEMO_TRACK_WITH_VIDEO_LINK,
  DEMO_TRACKS,
  UNKNOWN_TUNE_SEED,
} from '@dev/tunes/demoTracks.ts';
import { generateTune } from '@dev/tunes/generateTune.ts';
import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureRms } from '../support/levels.ts';
import { createTuneWav, PHONE_CLIP_URL, postRecording } from './support/recordings.ts';
import { createTestBackend } from './support/testServer.ts';

const { database, startServer } = await createTestBackend();
await loadDemoCatalog(database);
const serverUrl = await startServer();

const { seed, ...expectedDetails } = DEMO_TRACK_WITH_ALL_LINKS;

async function recognizeFile(file, headers = {}) {
  return (await postRecording(serverUrl, file, headers)).json();
}

describe('POST /recognize', () => {
  it('returns every detail of a track recorded as AAC in MP4', async () => {
    expect(await recognizeFile(await readFile(PHONE_CLIP_URL))).toEqual({
      matched: true,
      providerTrackId: '1',
      ...expectedDetails,
    });
  });

  it('returns only the links that the track has', async () => {
    const { links } = await recognizeFile(createTuneWav(DEMO_TRACK_WITH_VIDEO_LINK.seed));
    expect(Object.keys(links)).toEqual(['youtube']);
  });

  it('matches any excerpt of a track at any sample rate', async () => {
    const excerpts = fc.record({
      startSeconds: fc.nat(50_000).map((startMs) => startMs / 1000),
      sampleRate: fc.constantFrom(8000, 16_000, 22_050, 44_100, 48_000),
    });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...DEMO_TRACKS), excerpts, async (track, excerpt) => {
        const { title } = await recognizeFile(createTuneWav(track.seed, excerpt));
        expect(title).toBe(track.title);
      }),
      { numRuns: 8 },
    );
  });

  it('matches a track under noise of the same level', async () => {
    const samples = generateTune({ seed, durationSeconds: 10, sampleRate: 16_000 });
    const drawNoise = randomNormal.source(randomLcg(1))(0, measureRms(samples));
    const noisySamples = samples.map((sample) => sample + drawNoise());

    expect(await recognizeFile(encodeWav(noisySamples, 16_000))).toMatchObject(expectedDetails);
  });

  it('matches a track that starts halfway through the recording', async () => {
    const samples = new Float32Array(80_000);
    samples.set(generateTune({ seed, durationSeconds: 5, sampleRate: 8000 }), 40_000);

    expect(await recognizeFile(encodeWav(samples, 8000))).toMatchObject(expectedDetails);
  });

  it('matches no tune that the catalog lacks', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 10, max: 100_000 }), async (unknownSeed) => {
        expect(await recognizeFile(createTuneWav(unknownSeed))).toEqual({ matched: false });
      }),
      { numRuns: 10 },
    );
  });

  it('does not match a tune that shares only a few notes with a track', async () => {
    const options = { durationSeconds: 10, sampleRate: 8000 };
    const track = generateTune({ ...options, seed });
    const isSharedSample = (index) => index % 8000 < 2000;
    const samples = generateTune({ ...options, seed: UNKNOWN_TUNE_SEED }).map((sample, index) =>
      isSharedSample(index) ? track[index] : sample,
    );

    expect(await recognizeFile(encodeWav(samples, 8000))).toEqual({ matched: false });
  });

  it.each([
    ['silence', encodeWav(new Float32Array(80_000), 8000)],
    ['less than one frame', createTuneWav(seed, { durationSeconds: 0.1 })],
  ])('matches nothing in %s', async (_, file) => {
    expect(await recognizeFile(file)).toEqual({ matched: false });
  });

  it('ignores a stale bearer token', async () => {
    const headers = { authorization: 'Bearer ended-session' };
    expect(await recognizeFile(createTuneWav(seed), headers)).toMatchObject({ matched: true });
  });
});
