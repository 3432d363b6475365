import type { Random } from '../dsp/random.ts';

export interface BirdNote {
  seconds: number;
  restSeconds: number;
  startHz: number;
  endHz: number;
  /** The relative pitch deviation at the middle of the note. */
  arch?: number;
  /** The relative depth of the pitch modulation. */
  vibrato?: number;
}

function composeWarble(random: Random): BirdNote[] {
  return Array.from({ length: random.drawInteger(5, 8) }, () => {
    const startHz = random.drawLogUniform(1700, 2900);
    return {
      seconds: random.drawUniform(0.09, 0.24),
      restSeconds: random.drawUniform(0.02, 0.09),
      startHz,
      endHz: startHz * random.drawLogUniform(0.8, 1.25),
      arch: random.drawUniform(-0.12, 0.18),
      vibrato: random.drawLogUniform(0.002, 0.05),
    };
  });
}

function composeTrill(random: Random): BirdNote[] {
  const firstHz = random.drawUniform(4800, 5500);
  return Array.from({ length: random.drawInteger(11, 18) }, (_, index) => {
    const startHz = firstHz * 0.985 ** index;
    return { seconds: 0.045, restSeconds: 0.026, startHz, endHz: 0.66 * startHz };
  });
}

function composeTwoToneCall(random: Random): BirdNote[] {
  const highHz = random.drawUniform(4000, 4400);
  return Array.from({ length: random.drawInteger(2, 4) }, () => [
    { seconds: 0.09, restSeconds: 0.04, startHz: highHz, endHz: 0.96 * highHz, arch: 0.05 },
    { seconds: 0.14, restSeconds: 0.1, startHz: 0.76 * highHz, endHz: 0.73 * highHz },
  ]).flat();
}

function composeChirps(random: Random): BirdNote[] {
  return Array.from({ length: random.drawInteger(1, 3) }, () => ({
    seconds: random.drawUniform(0.05, 0.085),
    restSeconds: 0.17,
    startHz: random.drawUniform(2700, 3200),
    endHz: random.drawUniform(2900, 3600),
    arch: 0.3,
  }));
}

/** Each species sings at least five times in a loop, so that no song marks the repetition. */
export const BIRD_SPECIES = [
  { composeSong: composeWarble, songRateHz: 0.32, gain: 1 },
  { composeSong: composeTrill, songRateHz: 0.22, gain: 0.65 },
  { composeSong: composeTwoToneCall, songRateHz: 0.26, gain: 0.6 },
  { composeSong: composeChirps, songRateHz: 0.65, gain: 0.7 },
];
