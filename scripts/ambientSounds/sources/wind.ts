import { filterLoop } from '../dsp/filter.ts';
import {
  createNoise,
  createRandomControl,
  interpolateValues,
  mixSignals,
  type LoopContext,
} from '../dsp/loop.ts';
import { addEvent, modulateGain, type Signal } from '../dsp/signal.ts';

const GUST_COUNT = 5;

/** Returns the air speed, from 0 to about 1: gusts and lulls, made irregular by turbulence. */
function createAirSpeed(context: LoopContext): Signal {
  const { random } = context;
  const extremes = new Float32Array(2 * GUST_COUNT).map((_, index) =>
    index % 2 === 0 ? random.drawUniform(0, 0.2) : random.drawUniform(0.4, 0.55),
  );
  const speed = interpolateValues(context, extremes);
  addEvent(speed, createRandomControl(context, 0.7), 0, 0.35);
  addEvent(speed, createRandomControl(context, 2.5), 0, 0.1);
  return speed;
}

/** Level and pitch both follow the air speed, as the tones of vortices shed by an obstacle do. */
export function synthesizeWind(context: LoopContext): Signal {
  const speed = createAirSpeed(context);

  function createBand(baseFrequency: number, q: number, gainExponent: number): Signal {
    const frequency = speed.map((value) => baseFrequency * (1 + 1.2 * value));
    const noise = createNoise(context, 'bandpass', frequency, q);
    return modulateGain(noise, speed, (value) => (0.5 + value) ** gainExponent);
  }

  const leaves = modulateGain(
    createBand(2400, 1, 3),
    createRandomControl(context, 30),
    (value) => 0.4 + value,
  );

  return mixSignals(context, [
    [createBand(110, 1, 0.5), 0.4],
    [filterLoop(createBand(300, 2, 1), 'lowpass', 1500), 1],
    [createBand(430, 28, 1.5), 0.42],
    [createBand(720, 40, 2.5), 0.2],
    [leaves, 0.1],
  ]);
}
