/** Returns a number from 0 up to but not including 1, like `Math.random`. */
export type RandomSource = () => number;

/** Returns a uniformly shuffled copy of `items` (the inside-out Fisher-Yates shuffle). */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffled: Item[] = [];
  items.forEach((item, index) => {
    const swapIndex = Math.floor(random() * (index + 1));
    shuffled.push(shuffled[swapIndex] ?? item);
    shuffled[swapIndex] = item;
  });
  return shuffled;
}
