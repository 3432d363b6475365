import { createNoise, createRandomControl, mixSignals, type LoopContext } from '../dsp/loop.ts';
import { getSine, modulateGain, renderSignal, type Signal } from '../dsp/signal.ts';

const ROTATION_HZ = 19;
const BLADE_COUNT = 5;
const MOTOR_HUM_HZ = 120;

/** Returns a tone whose frequency is rounded to a whole number of cycles in the loop. */
function createTone({ seconds, random }: LoopContext, frequency: number, harmonicCount: number) {
  const loopFrequency = Math.round(frequency * seconds) / seconds;
  const phases = Array.from({ length: harmonicCount }, () => random.drawUniform(0, 1));
  return renderSignal(seconds, (time) =>
    phases.reduce((sum, phase, index) => {
      const harmonic = index + 1;
      return sum + getSine(harmonic * loopFrequency * time + phase) / harmonic;
    }, 0),
  );
}

/** Air noise that pulses as each blade passes, over the hum of the blades and the motor. */
export function synthesizeFan(context: LoopContext): Signal {
  const bladePassHz = ROTATION_HZ * BLADE_COUNT;
  const airflow = mixSignals(context, [
    [createNoise(context, 'lowpass', 1000, 0.5), 1],
    [createNoise(context, 'bandpass', 440, 4), 0.4],
    [createNoise(context, 'bandpass', 1250, 3), 0.25],
  ]);
  const pulsedAirflow = modulateGain(
    airflow,
    createTone(context, bladePassHz, 1),
    (value) => 1 + 0.3 * value,
  );
  const bladeHum = modulateGain(
    createTone(context, bladePassHz, 9),
    createRandomControl(context, 1.5),
    (value) => 0.85 + 0.15 * value,
  );

  return mixSignals(context, [
    [
      modulateGain(pulsedAirflow, createTone(context, ROTATION_HZ, 1), (value) => 1 + 0.12 * value),
      1,
    ],
    [bladeHum, 0.55],
    [createTone(context, MOTOR_HUM_HZ, 3), 0.14],
  ]);
}
