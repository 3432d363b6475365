import { renderNoiseBurst } from '../dsp/impacts.ts';
import {
  createNoise,
  createRandomControl,
  createSilence,
  listEventTimes,
  mixSignals,
  scatterEvents,
  type LoopContext,
} from '../dsp/loop.ts';
import { addEvent, modulateGain, type Signal } from '../dsp/signal.ts';

/** Wood splits in short runs of cracks at about the same pitch. */
function createCrackles(context: LoopContext): Signal {
  const { random } = context;
  const crackles = createSilence(context);
  for (const startTime of listEventTimes(context, 7)) {
    const frequency = random.drawLogUniform(1500, 6000);
    const gain = random.drawLogUniform(0.2, 1);
    const crackCount = random.drawInteger(1, 6);
    let time = startTime;
    for (let index = 0; index < crackCount; index++) {
      const crack = renderNoiseBurst(random, frequency, random.drawLogUniform(0.0004, 0.003), 0.9);
      addEvent(crackles, crack, time, gain * random.drawUniform(0.3, 1));
      time += random.drawLogUniform(0.004, 0.06);
    }
  }
  return crackles;
}

export function synthesizeFire(context: LoopContext): Signal {
  const { random } = context;
  const flicker = createRandomControl(context, 8);
  const roar = createNoise(context, 'lowpass', 220);
  const flames = createNoise(
    context,
    'bandpass',
    flicker.map((value) => 380 + 300 * value),
  );
  const steam = createNoise(context, 'bandpass', 4500, 1.2);
  const pops = scatterEvents(context, { rateHz: 1.6, minGain: 0.45 }, () =>
    renderNoiseBurst(random, random.drawLogUniform(600, 1700), random.drawUniform(0.005, 0.011), 4),
  );

  return mixSignals(context, [
    [modulateGain(roar, createRandomControl(context, 3), (value) => 0.6 + 0.4 * value), 0.75],
    [modulateGain(flames, flicker, (value) => 0.5 + 0.5 * value), 0.5],
    [modulateGain(steam, createRandomControl(context, 2), (value) => 0.3 + value ** 3), 0.11],
    [createCrackles(context), 0.55],
    [pops, 0.3],
  ]);
}
