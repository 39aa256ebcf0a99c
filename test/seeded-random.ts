import type { RandomSource } from '@/lib/random-draws';

/** A linear congruential generator: the same `seed` always gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  let state = Math.imul(seed, 2654435761) >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
