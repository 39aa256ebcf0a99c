import { type Candidate, drawQuestionIds } from '@/features/practice/utils/draw-questions';
import type { RandomSource } from '@/lib/random-draws';

const MAX_SESSION_LENGTH = 20;

type ReviewCandidate = Candidate & { isLocked: boolean; isInActiveExam: boolean };

function isPlayable({ isLocked, isInActiveExam }: ReviewCandidate): boolean {
  return !isLocked && !isInActiveExam;
}

export function calculateSessionLength(candidates: ReviewCandidate[]): number {
  return Math.min(candidates.filter(isPlayable).length, MAX_SESSION_LENGTH);
}

export function drawReviewIds(candidates: ReviewCandidate[], random: RandomSource): string[] {
  return drawQuestionIds(candidates.filter(isPlayable), MAX_SESSION_LENGTH, random);
}
