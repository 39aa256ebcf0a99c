import { drawItem } from '@/lib/random-draws';
import { createSeededRandom } from '@test/seeded-random';

export function createRandomChoices(seed: number) {
  const random = createSeededRandom(seed);
  const pickInteger = (exclusiveMax: number) => Math.floor(random() * exclusiveMax);

  return {
    pickInteger,
    pickBoolean: (trueProbability = 0.5) => random() < trueProbability,
    pickItem: <Item>(items: readonly Item[]) => drawItem(random, items),
  };
}

export type RandomChoices = ReturnType<typeof createRandomChoices>;
