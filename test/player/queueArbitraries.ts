import { createQueue, playbackModeSchema } from '@tactwell/core/playback';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';

export const SONG_IDS = [...'ABCDEF'];

export const songIdArbitrary = fc.constantFrom(...SONG_IDS);
export const songIdSetArbitrary = fc.subarray(SONG_IDS).map((ids) => new Set(ids));
export const modeArbitrary = fc.constantFrom(...playbackModeSchema.options);
export const randomArbitrary = fc.noBias(fc.nat()).map((seed) => randomLcg(seed));

/** A non-empty queue in any mode, on any of its songs. */
export const queueArbitrary = fc
  .tuple(fc.shuffledSubarray(SONG_IDS, { minLength: 1 }), modeArbitrary, randomArbitrary, fc.nat())
  .map(([songIds, mode, random, index]) => ({
    ...createQueue(songIds, songIds[0], mode, random),
    currentIndex: index % songIds.length,
  }));
