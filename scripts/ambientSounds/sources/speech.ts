import { createFilter } from '../dsp/filter.ts';
import { createSilence, listEventTimes, type LoopContext } from '../dsp/loop.ts';
import type { Random } from '../dsp/random.ts';
import { addEvent, createPhasor, getSineWindow, renderSignal, type Signal } from '../dsp/signal.ts';

const PHRASE_RATE_HZ = 0.35;

/** The ranges within which the first three resonances of the vocal tract move between vowels. */
const FORMANTS = [
  { minHz: 300, maxHz: 800, q: 5 },
  { minHz: 900, maxHz: 2200, q: 9 },
  { minHz: 2400, maxHz: 3100, q: 12 },
];

/** A breathy sawtooth through formants that glide from one random vowel towards another. */
function renderVowel(random: Random, seconds: number, pitchHz: number): Signal {
  const advancePhase = createPhasor();
  const pitchGlide = random.drawUniform(-0.16, 0.12);
  const formants = FORMANTS.map(({ minHz, maxHz, q }) => ({
    filterSample: createFilter('bandpass', q),
    startHz: random.drawUniform(minHz, maxHz),
    glide: random.drawUniform(-0.25, 0.25),
  }));

  return renderSignal(seconds, (time) => {
    const progress = time / seconds;
    const noise = random.drawNormal();
    const phase = advancePhase(pitchHz * (1 + pitchGlide * progress + 0.2 * noise));
    const excitation = 2 * phase - 1 + 0.15 * noise;
    const sample = formants.reduce(
      (sum, { filterSample, startHz, glide }) =>
        sum + filterSample(excitation, startHz * (1 + glide * progress)),
      0,
    );
    return sample * getSineWindow(progress) ** 0.7;
  });
}

function renderFricative(random: Random, seconds: number): Signal {
  const filterSample = createFilter('bandpass', 2);
  const frequency = random.drawUniform(2800, 6000);
  return renderSignal(
    seconds,
    (time) => filterSample(random.drawNormal(), frequency) * getSineWindow(time / seconds),
  );
}

/** Returns one person's wordless speech: phrases of syllables that fall in pitch. */
export function synthesizeSpeech(context: LoopContext, pitchHz: number): Signal {
  const { random } = context;
  const speech = createSilence(context);
  const offsetSeconds = random.drawUniform(0, context.seconds);

  for (const startTime of listEventTimes(context, PHRASE_RATE_HZ, 0.3)) {
    const syllableCount = random.drawInteger(5, 11);
    let time = offsetSeconds + startTime;
    for (let index = 0; index < syllableCount; index++) {
      const intonation = (1.12 - (0.22 * index) / syllableCount) * random.drawUniform(0.92, 1.1);
      const consonantSeconds = random.drawUniform(0.02, 0.08);
      const vowelSeconds = random.drawLogUniform(0.08, 0.25);
      const consonant = renderFricative(random, consonantSeconds);
      const vowel = renderVowel(random, vowelSeconds, pitchHz * intonation);
      addEvent(speech, consonant, time, random.drawLogUniform(0.005, 0.12));
      addEvent(speech, vowel, time + consonantSeconds, random.drawUniform(0.45, 1));
      time += consonantSeconds + vowelSeconds;
    }
  }
  return speech;
}
