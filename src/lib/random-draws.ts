import { roundDecimal } from './decimals';

/** Returns a number from 0 up to but not including 1, as `Math.random` does. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

export function drawItem<Item>(random: RandomSource, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty.');
  return item;
}

/** Draws one of `min`, `min + step` and so on, up to and including `max`. */
export function drawNumber(random: RandomSource, min: number, max: number, step = 1): number {
  const valueCount = Math.floor(roundDecimal((max - min) / step, 6)) + 1;
  return roundDecimal(min + step * Math.floor(random() * valueCount), 6);
}
