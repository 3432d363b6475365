import { randomLcg } from 'd3-random';

export function createRandom(seed) {
  const drawFraction = randomLcg(seed);
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  let serialNumber = 0;

  return {
    drawFraction,
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
    drawUniqueInteger: () => ++serialNumber,
  };
}
