import { readFileSync } from 'node:fs';
import { DEFAULT_METRONOME_SETTINGS } from '@tactwell/core/metronome';
import { SOUND_IDS } from '@tactwell/core/mixer';
import { describe, expect, it } from 'vitest';
import { createMetronomeEngine } from '@/services/metronome/metronomeEngine';
import { getSoundPath } from '../../scripts/ambientSounds/soundFiles.ts';
import { getSampleSteps, measurePeak, measureRms } from '../support/levels.ts';
import { measureLoudnessDb } from '../support/loudness.ts';
import { createOfflineAudio } from '../support/offlineAudio.ts';
import { startOfflineMixer } from './offlineMixer.ts';

const ALL_AT_FULL_VOLUME = SOUND_IDS.map((soundId) => ({ soundId, volume: 1 }));

function readWavHeader(soundId) {
  const bytes = readFileSync(getSoundPath(soundId));
  return {
    channelCount: bytes.readUInt16LE(22),
    sampleRate: bytes.readUInt32LE(24),
    bitDepth: bytes.readUInt16LE(34),
    seconds: bytes.readUInt32LE(40) / bytes.readUInt32LE(28),
  };
}

async function renderLayers(layers, options) {
  const audio = createOfflineAudio(options);
  await startOfflineMixer(audio, layers);
  return audio.renderSamples();
}

it('gives each sound its own length from 20 to 27 s', () => {
  const lengths = SOUND_IDS.map((soundId) => readWavHeader(soundId).seconds);
  expect(new Set(lengths.filter((seconds) => seconds >= 20 && seconds <= 27)).size).toBe(8);
});

describe.each(SOUND_IDS)('%s', (soundId) => {
  const { seconds, ...format } = readWavHeader(soundId);

  it('is mono 16-bit at 32 kHz', () => {
    expect(format).toEqual({ channelCount: 1, sampleRate: 32_000, bitDepth: 16 });
  });

  it('is within 0.5 dB of the common loudness at the default volume', async () => {
    const samples = await renderLayers([{ soundId, volume: 0.5 }], { durationSeconds: seconds });
    expect(measureLoudnessDb(samples)).toBeCloseTo(-29, 0);
  });

  it.each([44_100, 48_000])('has no click or gap in three passes at %i Hz', async (sampleRate) => {
    const durationSeconds = 3 * seconds + 0.5;
    const samples = await renderLayers([{ soundId, volume: 1 }], { sampleRate, durationSeconds });

    for (const pass of [1, 2, 3]) {
      const getAroundSeam = (radiusSeconds) =>
        samples.subarray(
          (pass * seconds - radiusSeconds) * sampleRate,
          (pass * seconds + radiusSeconds) * sampleRate,
        );
      const surroundings = getAroundSeam(0.1);
      const seamStep = measurePeak(getSampleSteps(getAroundSeam(0.0001)));
      expect(seamStep).toBeLessThan(2 * measureRms(getSampleSteps(surroundings)));
      expect(measureRms(getAroundSeam(0.005))).toBeGreaterThan(0.25 * measureRms(surroundings));
    }
  });
});

it('keeps all eight at full volume within the headroom that clicks leave', async () => {
  const peak = measurePeak(await renderLayers(ALL_AT_FULL_VOLUME, { durationSeconds: 60 }));
  // Above what one sound can reach.
  expect(peak).toBeGreaterThan(0.34);
  expect(peak).toBeLessThan(0.4);
});

it('does not clip with all eight at full volume under the metronome', async () => {
  const audio = createOfflineAudio({ durationSeconds: 30 });
  await startOfflineMixer(audio, ALL_AT_FULL_VOLUME);
  const settings = { ...DEFAULT_METRONOME_SETTINGS, bpm: 300, beatsPerBar: 1, volume: 1 };
  createMetronomeEngine(audio.context).start(settings);

  const peak = measurePeak(await audio.renderSamples());
  expect(peak).toBeGreaterThan(0.6);
  expect(peak).toBeLessThan(1);
});
