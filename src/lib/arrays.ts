/** Returns a number from 0 up to but not including 1, as `Math.random` does. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns `items` without `item` if it is present, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
