import { describe, expect, it } from 'vitest';
import { measureLoudnessDb } from '@test/support/loudness.ts';
import { MAX_CLICK_AMPLITUDE, synthesizeClick } from './clickSynthesis.ts';
import { CLICK_SOUNDS } from './settings.ts';

const SAMPLE_RATE = 48_000;
const BAR_VOICES = ['downbeat', 'groupAccent', 'beat', 'subdivision'];

function findDominantFrequencyHz(samples) {
  const frequencies = Array.from({ length: 400 }, (_, index) => 20 * (index + 1));
  const magnitudes = frequencies.map((frequencyHz) => {
    const step = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const correlate = (wave) => samples.reduce((sum, x, frame) => sum + x * wave(step * frame), 0);
    return Math.hypot(correlate(Math.sin), correlate(Math.cos));
  });
  return frequencies[magnitudes.indexOf(Math.max(...magnitudes))];
}

describe.each(CLICK_SOUNDS)('%s', (sound) => {
  const synthesizeVoice = (voice) => synthesizeClick(sound, voice, SAMPLE_RATE);

  it('ends in silence within 45 ms', () => {
    const samples = synthesizeVoice('downbeat');
    expect(samples.length).toBeLessThanOrEqual(0.045 * SAMPLE_RATE);
    expect(Math.abs(samples.at(-1))).toBe(0);
  });

  it('stays within the amplitude limit', () => {
    const peak = Math.max(...synthesizeVoice('downbeat').map(Math.abs));
    expect(peak).toBeLessThanOrEqual(Math.fround(MAX_CLICK_AMPLITUDE));
  });

  it('gets at least 1 dB quieter from each voice to the next weaker one', () => {
    const levels = BAR_VOICES.map((voice) => measureLoudnessDb(synthesizeVoice(voice)));
    const steps = levels.slice(1).map((level, index) => levels[index] - level);
    expect(Math.min(...steps)).toBeGreaterThan(1);
  });

  it.each([
    ['downbeat', 'beat'],
    ['countInBeat', 'downbeat'],
  ])('pitches %s at least a major third above %s', (...voices) => {
    const [higherHz, lowerHz] = voices.map(synthesizeVoice).map(findDominantFrequencyHz);
    expect(higherHz / lowerHz).toBeGreaterThan(1.25);
  });

  it('keeps its lowest voice above the 700 Hz roll-off of a phone speaker', () => {
    expect(findDominantFrequencyHz(synthesizeVoice('subdivision'))).toBeGreaterThan(700);
  });
});

it.each(BAR_VOICES)('matches the loudness of all sounds within 1 dB for a %s', (voice) => {
  const levels = CLICK_SOUNDS.map((sound) =>
    measureLoudnessDb(synthesizeClick(sound, voice, SAMPLE_RATE)),
  );
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(1);
});
