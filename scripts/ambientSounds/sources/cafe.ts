import { filterLoop } from '../dsp/filter.ts';
import { renderDampedSine } from '../dsp/impacts.ts';
import {
  createNoise,
  createSilence,
  listEventTimes,
  mixSignals,
  type LoopContext,
} from '../dsp/loop.ts';
import { createReverb } from '../dsp/reverb.ts';
import { addEvent, type Signal } from '../dsp/signal.ts';
import { synthesizeSpeech } from './speech.ts';

const SPEAKER_COUNT = 18;
/** The inharmonic modes of a cup, relative to its lowest. */
const CUP_MODE_RATIOS = [1, 1.58, 2.41, 3.3];

function createMurmur(context: LoopContext): Signal {
  const { random } = context;
  const murmur = mixSignals(
    context,
    Array.from({ length: SPEAKER_COUNT }, () => [
      synthesizeSpeech(context, random.drawLogUniform(95, 230)),
      random.drawLogUniform(0.4, 1),
    ]),
  );
  return filterLoop(murmur, 'lowpass', 2600, 0.5);
}

/** Cups set on saucers and tapped by spoons: a few contacts, each softer than the last. */
function createClinks(context: LoopContext): Signal {
  const { random } = context;
  const clinks = createSilence(context);
  for (const startTime of listEventTimes(context, 1.1)) {
    const frequency = random.drawLogUniform(1700, 3300);
    const decaySeconds = random.drawLogUniform(0.015, 0.06);
    const intervalSeconds = random.drawUniform(0.05, 0.18);
    const gain = random.drawLogUniform(0.35, 1);
    const contactCount = random.drawInteger(1, 4);

    for (let contact = 0; contact < contactCount; contact++) {
      const time = startTime + (contact + random.drawUniform(0, 0.3)) * intervalSeconds;
      for (const ratio of CUP_MODE_RATIOS) {
        const modeGain = (gain * 0.65 ** contact * random.drawUniform(0.4, 1)) / ratio;
        addEvent(clinks, renderDampedSine(frequency * ratio, decaySeconds / ratio), time, modeGain);
      }
    }
  }
  return clinks;
}

export function synthesizeCafe(context: LoopContext): Signal {
  const directSound = mixSignals(context, [
    [createMurmur(context), 1],
    [createClinks(context), 0.28],
  ]);
  return mixSignals(context, [
    [directSound, 0.7],
    [createReverb(context, directSound, 0.12), 0.75],
    [createNoise(context, 'lowpass', 300, 0.4), 0.2],
  ]);
}
