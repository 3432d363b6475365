import { randomInt, randomLcg, randomNormal, randomUniform } from 'd3-random';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const source = randomLcg(seed);
  const drawUniform = (min: number, max: number) => randomUniform.source(source)(min, max)();

  return {
    drawUniform,
    drawNormal: randomNormal.source(source)(),
    /** Both limits are inclusive. */
    drawInteger: (min: number, max: number) => randomInt.source(source)(min, max + 1)(),
    /** Uniform on a logarithmic scale, which is how pitch and level are heard. */
    drawLogUniform: (min: number, max: number) => min * (max / min) ** drawUniform(0, 1),
  };
}
