import { synthesizeClick } from '@tactwell/core/metronome';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  patternFieldArbitraries,
  sampleRateArbitrary,
  settingsArbitrary,
} from '@test/support/metronomeArbitraries.ts';
import { createOfflineAudio } from '@test/support/offlineAudio.ts';
import { findOnsetTimes } from '@test/support/onsets.ts';
import { createMetronomeEngine } from './metronomeEngine';

const FIRST_CLICK_SECONDS = 0.05;
// The odd fractions keep edits and the stop from coinciding with a beat to the frame.
const FIRST_EDIT_SECONDS = 0.000_371;
const STOP_SECONDS = 14.000_371;

const editArbitrary = fc.record({
  delayMs: fc.oneof(fc.nat(120), fc.nat(1000)),
  edit: fc.oneof(
    { weight: 4, arbitrary: fc.record(patternFieldArbitraries, { requiredKeys: [] }) },
    { weight: 3, arbitrary: fc.record({ bpm: patternFieldArbitraries.bpm }) },
    { weight: 2, arbitrary: fc.record({ preset: settingsArbitrary }) },
  ),
});

function getExpectedVoice({ beatsPerBar, beatUnit }, beatIndex, isCountIn) {
  if (isCountIn) return beatIndex === 0 ? 'countInDownbeat' : 'countInBeat';
  if (beatIndex === 0) return 'downbeat';
  const hasGroups = beatUnit === 8 && [6, 9, 12].includes(beatsPerBar);
  return hasGroups && beatIndex % 3 === 0 ? 'groupAccent' : 'beat';
}

/** A reference model that applies the editing rules one beat at a time, without buffers. */
function listExpectedClicks(settings, edits) {
  const pendingEdits = [...edits];
  const clicks = [];
  let audible = settings;
  let target = settings;
  let countInBeatsLeft = settings.countInBars * settings.beatsPerBar;
  let beatIndex = 0;

  for (let seconds = FIRST_CLICK_SECONDS; seconds < STOP_SECONDS + 1; seconds += 60 / audible.bpm) {
    let changes = {};
    while (pendingEdits[0]?.seconds + 0.1 <= seconds) {
      const edit = pendingEdits.shift();
      changes = edit.isPreset ? {} : { ...changes, ...edit.changes };
      target = { ...target, ...edit.changes };
    }

    const isCountIn = countInBeatsLeft-- > 0;
    const { bpm, subdivision, clickSound } = { ...audible, ...changes };
    if (isCountIn) audible = { ...audible, bpm, subdivision: 1 };
    else audible = beatIndex === 0 ? target : { ...audible, bpm, subdivision, clickSound };

    for (let index = 0; index < audible.subdivision; index++) {
      clicks.push({
        seconds: seconds + (index * 60) / audible.bpm / audible.subdivision,
        sound: audible.clickSound,
        voice: index > 0 ? 'subdivision' : getExpectedVoice(audible, beatIndex, isCountIn),
      });
    }
    beatIndex = (beatIndex + 1) % audible.beatsPerBar;
  }
  return clicks.filter(({ seconds }) => seconds < STOP_SECONDS + 0.005);
}

/** Drives the engine as the store does, and returns the edits with their times and differences. */
function playEdits(audio, initialSettings, steps) {
  const engine = createMetronomeEngine(audio.context);
  let settings = initialSettings;
  let seconds = FIRST_EDIT_SECONDS;
  engine.start(settings);

  const edits = steps.map(({ delayMs, edit }) => {
    const entries = Object.entries(edit.preset ?? edit);
    const changes = Object.fromEntries(entries.filter(([key, value]) => settings[key] !== value));
    settings = { ...settings, ...changes };
    seconds += delayMs / 1000;
    audio.advanceClockTo(seconds);
    if (edit.preset) engine.replacePattern(settings);
    else engine.changePattern(settings);
    return { seconds, changes, isPreset: Boolean(edit.preset) };
  });

  audio.advanceClockTo(STOP_SECONDS);
  engine.stop();
  return edits;
}

it('loses, doubles and cuts no click through any run of edits', async () => {
  const stepsArbitrary = fc.array(editArbitrary, { minLength: 3, maxLength: 13 });
  const property = fc.asyncProperty(
    settingsArbitrary,
    sampleRateArbitrary,
    stepsArbitrary,
    async (settings, sampleRate, steps) => {
      const audio = createOfflineAudio({ sampleRate, durationSeconds: STOP_SECONDS + 2 });
      const expectedClicks = listExpectedClicks(settings, playEdits(audio, settings, steps));
      const samples = await audio.renderSamples();
      const times = findOnsetTimes(samples, sampleRate);
      expect(times).toEqual(expectedClicks.map(({ seconds }) => expect.closeTo(seconds, 3)));

      const expectedSamples = new Float32Array(samples.length);
      expectedClicks.forEach(({ sound, voice }, index) => {
        const frame = Math.round(times[index] * sampleRate);
        expectedSamples.set(synthesizeClick(sound, voice, sampleRate), frame);
      });
      const isWrong = (sample, frame) => Math.abs(sample - expectedSamples[frame]) > 1e-3;
      expect(samples.findIndex(isWrong)).toBe(-1);
    },
  );
  await fc.assert(property, { numRuns: 25 });
});
