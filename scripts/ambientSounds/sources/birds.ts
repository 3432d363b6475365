import {
  createNoise,
  createRandomControl,
  createSilence,
  listEventTimes,
  mixSignals,
  type LoopContext,
} from '../dsp/loop.ts';
import { createReverb } from '../dsp/reverb.ts';
import {
  addEvent,
  createPhasor,
  getSine,
  getSineWindow,
  modulateGain,
  renderSignal,
  type Signal,
} from '../dsp/signal.ts';
import { BIRD_SPECIES, type BirdNote } from './birdSpecies.ts';

const VIBRATO_RATE_HZ = 48;

function renderNote({ seconds, startHz, endHz, arch = 0, vibrato = 0 }: BirdNote): Signal {
  const advancePhase = createPhasor();
  return renderSignal(seconds, (time) => {
    const progress = time / seconds;
    const envelope = getSineWindow(progress);
    const deviation = arch * envelope + vibrato * getSine(VIBRATO_RATE_HZ * time);
    const phase = advancePhase(startHz * (endHz / startHz) ** progress * (1 + deviation));
    return envelope * (getSine(phase) + 0.05 * getSine(2 * phase));
  });
}

/** Returns the songs of one bird of each species. */
function createChorus(context: LoopContext): Signal {
  const { random } = context;
  const chorus = createSilence(context);
  for (const { songRateHz, gain, composeSong } of BIRD_SPECIES) {
    const offsetSeconds = random.drawUniform(0, context.seconds);
    for (const startTime of listEventTimes(context, songRateHz, 0.6)) {
      const notes = composeSong(random);
      const songGain = gain * random.drawUniform(0.7, 1);
      let time = offsetSeconds + startTime;
      notes.forEach((note, index) => {
        const emphasis = 0.55 + 0.45 * getSineWindow((index + 0.5) / notes.length);
        addEvent(chorus, renderNote(note), time, songGain * emphasis);
        time += note.seconds + note.restSeconds * random.drawUniform(0.85, 1.15);
      });
    }
  }
  return chorus;
}

export function synthesizeBirds(context: LoopContext): Signal {
  const nearBirds = createChorus(context);
  const distantBirds = createReverb(context, createChorus(context), 0.12);
  const foliage = createNoise(context, 'bandpass', 700, 0.4);

  return mixSignals(context, [
    [nearBirds, 1],
    [createReverb(context, nearBirds, 0.14), 0.28],
    [distantBirds, 0.25],
    [modulateGain(foliage, createRandomControl(context, 0.6), (value) => 0.7 + 0.3 * value), 0.16],
  ]);
}
