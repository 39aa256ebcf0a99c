import { type Candidate, drawQuestionIds } from '@/features/practice/utils/draw-questions';
import type { RandomSource } from '@/lib/arrays';

const MAX_SESSION_LENGTH = 20;

type ReviewCandidate = Candidate & { isLocked: boolean };

export function calculateSessionLength(candidates: ReviewCandidate[]): number {
  return Math.min(candidates.filter(({ isLocked }) => !isLocked).length, MAX_SESSION_LENGTH);
}

export function drawReviewIds(candidates: ReviewCandidate[], random: RandomSource): string[] {
  const unlockedCandidates = candidates.filter(({ isLocked }) => !isLocked);
  return drawQuestionIds(unlockedCandidates, MAX_SESSION_LENGTH, random);
}
