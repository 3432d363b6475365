/** Of two items with the same timestamp, the later one in `items` counts as newer. */
export function sortNewestFirst<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => number,
): Item[] {
  return [...items].reverse().sort((first, second) => getTimestamp(second) - getTimestamp(first));
}
