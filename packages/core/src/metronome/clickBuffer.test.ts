import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  SAMPLE_RATES,
  sampleRateArbitrary,
  settingsArbitrary,
} from '@test/support/metronomeArbitraries.ts';
import {
  getClickIndexAt,
  getClickOffset,
  listClicks,
  planCountIn,
  planLoop,
} from './clickBuffer.ts';
import { BEAT_UNITS, DEFAULT_METRONOME_SETTINGS } from './settings.ts';

function planEveryLoop(sampleRate) {
  const loops = [];
  for (let bpm = 30; bpm <= 300; bpm++) {
    for (let beatsPerBar = 1; beatsPerBar <= 12; beatsPerBar++) {
      for (const beatUnit of BEAT_UNITS) {
        const pattern = { ...DEFAULT_METRONOME_SETTINGS, bpm, beatsPerBar, beatUnit };
        loops.push(planLoop(pattern, sampleRate));
      }
    }
  }
  return loops;
}

describe.each(SAMPLE_RATES)('every tempo and signature at %i Hz', (sampleRate) => {
  const loops = planEveryLoop(sampleRate);

  it('drifts less than 1 ms in an hour', () => {
    const getDriftSeconds = (loop) =>
      getClickOffset(loop, 60 * loop.pattern.bpm) / sampleRate - 3600;
    expect(loops.filter((loop) => Math.abs(getDriftSeconds(loop)) >= 0.001)).toEqual([]);
  });

  it('needs a buffer of less than 10 MB', () => {
    expect(loops.filter((loop) => loop.frameCount * 4 >= 10_000_000)).toEqual([]);
  });
});

describe('click offsets', () => {
  const arbitraries = [settingsArbitrary, sampleRateArbitrary, fc.nat(100_000)];

  it('spaces clicks to within one frame of the exact interval', () => {
    fc.assert(
      fc.property(...arbitraries, (settings, sampleRate, index) => {
        const loop = planLoop(settings, sampleRate);
        const interval = getClickOffset(loop, index + 1) - getClickOffset(loop, index);
        const exactInterval = (60 * sampleRate) / settings.bpm / settings.subdivision;
        expect(Math.abs(interval - exactInterval)).toBeLessThanOrEqual(1);
      }),
      { numRuns: 5000 },
    );
  });

  it('changes the click index exactly on the frame of a click', () => {
    fc.assert(
      fc.property(...arbitraries, (settings, sampleRate, index) => {
        const loop = planLoop(settings, sampleRate);
        const offset = getClickOffset(loop, index);
        expect(getClickIndexAt(loop, offset)).toBe(index);
        expect(getClickIndexAt(loop, offset - 1)).toBe(index - 1);
      }),
    );
  });
});

describe('click voices', () => {
  const createPattern = (changes) => ({ ...DEFAULT_METRONOME_SETTINGS, ...changes });
  const listVoices = (buffer) => listClicks(buffer).map(({ voice }) => voice);

  it('accents beat 1 and marks subdivisions', () => {
    const loop = planLoop(createPattern({ beatsPerBar: 2, subdivision: 2 }), 48_000);
    expect(listVoices(loop)).toEqual(['downbeat', 'subdivision', 'beat', 'subdivision']);
  });

  it.each([
    [6, 8, [4]],
    [9, 8, [4, 7]],
    [12, 8, [4, 7, 10]],
    [3, 8, []],
    [7, 8, []],
    [6, 4, []],
  ])('gives %i/%i a group accent on beats %j', (beatsPerBar, beatUnit, expectedBeats) => {
    const voices = listVoices(planLoop(createPattern({ beatsPerBar, beatUnit }), 48_000));
    const beats = voices.flatMap((voice, index) => (voice === 'groupAccent' ? [index + 1] : []));
    expect(beats).toEqual(expectedBeats);
  });

  it('accents every beat of a one-beat bar', () => {
    const loop = planLoop(createPattern({ beatsPerBar: 1, bpm: 137 }), 48_000);
    expect(new Set(listVoices(loop))).toEqual(new Set(['downbeat']));
  });

  it('counts in with its own voices and without subdivisions', () => {
    const countIn = planCountIn(createPattern({ beatsPerBar: 2, subdivision: 3 }), 1, 48_000);
    expect(listVoices(countIn)).toEqual(['countInDownbeat', 'countInBeat']);
  });
});
