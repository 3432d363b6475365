import { filterLoop } from '../dsp/filter.ts';
import { renderDampedSine } from '../dsp/impacts.ts';
import {
  createNoise,
  createRandomControl,
  createSilence,
  listEventTimes,
  mixSignals,
  scatterEvents,
  type LoopContext,
} from '../dsp/loop.ts';
import { addEvent, getSineWindow, modulateGain, renderSignal, type Signal } from '../dsp/signal.ts';

const SWELL_RATE_HZ = 0.15;

function renderSwellEnvelope(riseSeconds: number, decaySeconds: number): Signal {
  return renderSignal(riseSeconds + 8 * decaySeconds, (time) =>
    time < riseSeconds
      ? getSineWindow(time / riseSeconds / 2) ** 4
      : 1 / Math.cosh((time - riseSeconds) / decaySeconds),
  );
}

/** Each swell grows louder and brighter until it breaks, and then leaves foam that drains away. */
export function synthesizeWaves(context: LoopContext): Signal {
  const { random } = context;
  const swellEnvelope = createSilence(context);
  const foamEnvelope = createSilence(context);
  for (const time of listEventTimes(context, SWELL_RATE_HZ, 0.25)) {
    const riseSeconds = random.drawUniform(2.2, 3);
    const height = random.drawUniform(0.85, 1);
    const foam = renderSwellEnvelope(1.8, random.drawUniform(1.2, 1.6));
    addEvent(swellEnvelope, renderSwellEnvelope(riseSeconds, 0.9), time, height);
    addEvent(foamEnvelope, foam, time + riseSeconds - 0.6, height);
  }

  const swellCutoff = swellEnvelope.map((value) => 350 + 1300 * value ** 2);
  const turbulence = modulateGain(
    createNoise(context, 'lowpass', swellCutoff, 0.5),
    createRandomControl(context, 7),
    (value) => 0.75 + 0.25 * value,
  );
  const bubbles = scatterEvents(context, { rateHz: 2500, minGain: 0.1 }, () =>
    renderDampedSine(random.drawLogUniform(900, 10_000), random.drawUniform(0.0004, 0.002), 0.05),
  );

  return mixSignals(context, [
    [createNoise(context, 'bandpass', 280, 0.5), 0.58],
    [modulateGain(turbulence, swellEnvelope, Math.sqrt), 1],
    [modulateGain(filterLoop(bubbles, 'lowpass', 5500, 0.5), foamEnvelope, (value) => value), 0.48],
  ]);
}
