import { type RandomSource, shuffleItems } from '@/lib/random-draws';

export interface Candidate {
  id: string;
  /** Null if the question is unseen. */
  lastAnsweredAt: string | null;
  isLastCorrect: boolean | null;
}

function getPriority({ lastAnsweredAt, isLastCorrect }: Candidate): number {
  if (lastAnsweredAt === null) return 0;
  return isLastCorrect ? 2 : 1;
}

/** Draws unseen questions first, in random order, then missed ones, then the least recently seen. */
export function drawQuestionIds(
  candidates: Candidate[],
  count: number,
  random: RandomSource,
): string[] {
  return shuffleItems(candidates, random)
    .map((candidate) => ({
      id: candidate.id,
      priority: getPriority(candidate),
      lastAnsweredMs: candidate.lastAnsweredAt ? Date.parse(candidate.lastAnsweredAt) : 0,
    }))
    .sort(
      (first, second) =>
        first.priority - second.priority || first.lastAnsweredMs - second.lastAnsweredMs,
    )
    .slice(0, count)
    .map(({ id }) => id);
}
