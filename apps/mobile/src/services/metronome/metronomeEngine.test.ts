import { DEFAULT_METRONOME_SETTINGS, synthesizeClick } from '@tactwell/core/metronome';
import { describe, expect, it, vi } from 'vitest';
import { createOfflineAudio } from '@test/support/offlineAudio.ts';
import { findOnsetTimes, getMaxGridErrorMs, getRelativeTimesMs } from '@test/support/onsets.ts';
import { createMetronomeEngine } from './metronomeEngine';

const SAMPLE_RATE = 48_000;

/** The first click is at 0.05 s. */
function startEngine(changes = {}, durationSeconds = 3) {
  const audio = createOfflineAudio({ sampleRate: SAMPLE_RATE, durationSeconds });
  const engine = createMetronomeEngine(audio.context);
  const settings = { ...DEFAULT_METRONOME_SETTINGS, volume: 1, ...changes };
  engine.start(settings);
  const renderOnsets = async () => findOnsetTimes(await audio.renderSamples(), SAMPLE_RATE);
  return { audio, engine, settings, renderOnsets };
}

const getEnergy = (samples) => samples.reduce((sum, sample) => sum + sample ** 2, 0);

it('plays every click on the grid without being called again', async () => {
  const times = await startEngine({ bpm: 137, subdivision: 4 }, 60).renderOnsets();
  expect(times).toHaveLength(137 * 4);
  expect(getMaxGridErrorMs(times, 60 / 137 / 4)).toBeLessThan(0.05);
});

it('changes the volume at once', async () => {
  const { audio, engine, renderOnsets } = startEngine();
  audio.advanceClockTo(0.5);
  engine.setVolume(0);
  expect(await renderOnsets()).toHaveLength(1);
});

it('reports the position from the audio clock at volume 0', () => {
  const { audio, engine } = startEngine({ volume: 0 });
  audio.advanceClockTo(3601.1);
  expect(engine.getBeatPosition()).toMatchObject({ barIndex: 1800, beatIndex: 2 });
});

describe('stop', () => {
  it('lets a sounding click finish', async () => {
    const { audio, engine } = startEngine({ clickSound: 'beep' });
    audio.advanceClockTo(0.06);
    engine.stop();
    const expectedEnergy = getEnergy(synthesizeClick('beep', 'downbeat', SAMPLE_RATE));
    expect(getEnergy(await audio.renderSamples())).toBeCloseTo(expectedEnergy, 2);
  });

  it('cancels the loop that waits behind a count-in', async () => {
    const { audio, engine, renderOnsets } = startEngine({ countInBars: 1 });
    audio.advanceClockTo(0.7);
    engine.stop();
    expect(await renderOnsets()).toHaveLength(2);
  });

  it('makes the next start begin on beat 1', () => {
    const { audio, engine, settings } = startEngine();
    audio.advanceClockTo(1.2);
    engine.stop();
    engine.start(settings);
    audio.advanceClockTo(1.3);
    expect(engine.getBeatPosition()).toMatchObject({ barIndex: 0, beatIndex: 0 });
  });
});

describe('a JavaScript stall during an edit', () => {
  it('moves the handover to a later beat if it occurs while rendering', async () => {
    const { audio, engine, settings, renderOnsets } = startEngine();
    const { createBuffer } = audio.context;
    vi.spyOn(audio.context, 'createBuffer').mockImplementationOnce((...args) => {
      audio.advanceClockTo(1.2);
      return createBuffer(...args);
    });
    engine.changePattern({ ...settings, bpm: 60 });
    expect(getRelativeTimesMs(await renderOnsets())).toEqual([0, 500, 1000, 1500, 2500]);
  });

  it('returns to the grid if it occurs while starting the source', async () => {
    const { audio, engine, settings, renderOnsets } = startEngine();
    const { createBufferSource } = audio.context;
    vi.spyOn(audio.context, 'createBufferSource').mockImplementationOnce(() => {
      const source = createBufferSource();
      const { start } = source;
      source.start = (...args) => {
        audio.advanceClockTo(0.8);
        start(...args);
      };
      return source;
    });
    engine.changePattern({ ...settings, bpm: 60 });
    expect(getRelativeTimesMs(await renderOnsets()).slice(-2)).toEqual([1500, 2500]);
  });
});
