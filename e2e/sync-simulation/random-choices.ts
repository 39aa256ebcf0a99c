import { createSeededRandom } from '@test/seeded-random';

export function createRandomChoices(seed: number) {
  const random = createSeededRandom(seed);
  const pickInteger = (exclusiveMax: number) => Math.floor(random() * exclusiveMax);

  return {
    pickInteger,
    pickBoolean: (trueProbability = 0.5) => random() < trueProbability,
    pickItem<Item>(items: readonly Item[]): Item {
      const item = items[pickInteger(items.length)];
      if (item === undefined) throw new Error('items is empty.');
      return item;
    },
  };
}

export type RandomChoices = ReturnType<typeof createRandomChoices>;
