import { applySoftClip, MAX_SOUND_AMPLITUDE } from '@tactwell/core/mixer';
import { encodeWav } from '../../dev/audio/encodeWav.ts';
import { decodeWav } from '../../test/support/decodeWav.ts';
import { measureLoudnessDb } from '../../test/support/loudness.ts';
import { filterLoop } from './dsp/filter.ts';
import { readSample, SAMPLE_RATE, type Signal } from './dsp/signal.ts';

const TARGET_LOUDNESS_DB = -15;
const LOUDNESS_SAMPLE_RATE = 48_000;
const SOFT_CLIP_THRESHOLD = 0.55;
/** Clipping lowers the loudness a little, so it takes several passes to meet both limits. */
const NORMALIZATION_PASS_COUNT = 3;
/** Lower frequencies would use up headroom without being heard. */
const HIGHPASS_HZ = 50;
const SEAM_RADIUS_FRAMES = 6;

async function normalizeLoudness(loop: Signal): Promise<Signal> {
  let gain = 0.1;
  const applyGain = () =>
    loop.map((sample) => applySoftClip(sample * gain, SOFT_CLIP_THRESHOLD, MAX_SOUND_AMPLITUDE));

  for (let pass = 0; pass < NORMALIZATION_PASS_COUNT; pass++) {
    const decoded = await decodeWav(encodeWav(applyGain(), SAMPLE_RATE), LOUDNESS_SAMPLE_RATE);
    gain *= 10 ** ((TARGET_LOUDNESS_DB - measureLoudnessDb(decoded)) / 20);
  }
  return applyGain();
}

/**
 * A decoder's resampler assumes silence outside the file. Starting the loop where its samples are
 * closest to zero makes that assumption true, so that resampling adds no click.
 */
function rotateToQuietestFrame(loop: Signal): Signal {
  const energies = loop.map((_, frame) => {
    let energy = 0;
    for (let offset = -SEAM_RADIUS_FRAMES; offset < SEAM_RADIUS_FRAMES; offset++) {
      energy += (readSample(loop, frame + offset) / (offset + 0.5)) ** 2;
    }
    return energy;
  });
  const startFrame = energies.indexOf(energies.reduce((min, energy) => Math.min(min, energy)));
  return loop.map((_, frame) => readSample(loop, startFrame + frame));
}

export async function masterLoop(loop: Signal): Promise<Signal> {
  return rotateToQuietestFrame(await normalizeLoudness(filterLoop(loop, 'highpass', HIGHPASS_HZ)));
}
