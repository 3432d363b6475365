interface Identified {
  id: string;
}

export function updateById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  changes: NoInfer<Partial<Item>>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
