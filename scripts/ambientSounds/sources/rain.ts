import { renderDampedSine, renderNoiseBurst } from '../dsp/impacts.ts';
import {
  createNoise,
  createRandomControl,
  mixSignals,
  scatterEvents,
  type LoopContext,
} from '../dsp/loop.ts';
import { modulateGain, type Signal } from '../dsp/signal.ts';

export function synthesizeRain(context: LoopContext): Signal {
  const { random } = context;
  const intensity = createRandomControl(context, 0.6);
  const applyIntensity = (signal: Signal) =>
    modulateGain(signal, intensity, (value) => 0.85 + 0.15 * value);

  const fineDrops = scatterEvents(context, { rateHz: 500, minGain: 0.05 }, () =>
    renderDampedSine(random.drawLogUniform(1800, 9000), random.drawUniform(0.0002, 0.0007)),
  );
  const leafImpacts = scatterEvents(context, { rateHz: 45, minGain: 0.15 }, () =>
    renderNoiseBurst(
      random,
      random.drawLogUniform(600, 3500),
      random.drawUniform(0.002, 0.006),
      2.5,
    ),
  );
  const puddleBubbles = scatterEvents(context, { rateHz: 7, minGain: 0.25 }, () =>
    renderDampedSine(random.drawLogUniform(1100, 3600), random.drawUniform(0.005, 0.012), 0.1),
  );

  return mixSignals(context, [
    [createNoise(context, 'lowpass', 350), 0.3],
    [applyIntensity(createNoise(context, 'bandpass', 1700, 0.45)), 0.7],
    [applyIntensity(fineDrops), 0.55],
    [leafImpacts, 0.55],
    [puddleBubbles, 0.22],
  ]);
}
