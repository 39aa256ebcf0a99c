import { fsrs, type FSRSState, Rating } from 'ts-fsrs';

import type { FlashcardReview } from '@/api/types';
import { MS_PER_DAY } from '@/lib/dates';

export type FlashcardRating = FlashcardReview['lastRating'];
export type ReviewLog = [reviewedAt: string, rating: FlashcardRating][];

/** Students prepare for a few months, so a longer interval would end after the exam. */
const MAX_INTERVAL_DAYS = 90;
const GRADES = { again: Rating.Again, knew: Rating.Good };

const scheduler = fsrs({ enable_fuzz: false, maximum_interval: MAX_INTERVAL_DAYS });

/**
 * Replays one card's `log`, oldest first, and returns its due time, or null for an empty log.
 * Elapsed days come from timestamps, not calendar dates, so the result is the same in any time zone.
 */
export function calculateDueTimeMs(log: ReviewLog): number | null {
  let memory: FSRSState | null = null;
  let lastReviewMs = 0;
  let elapsedDays = 0;

  for (const [reviewedAt, rating] of log) {
    const reviewMs = Date.parse(reviewedAt);
    elapsedDays = memory ? Math.round((reviewMs - lastReviewMs) / MS_PER_DAY) : 0;
    memory = scheduler.next_state(memory, elapsedDays, GRADES[rating]);
    lastReviewMs = reviewMs;
  }

  if (!memory) return null;
  if (log.at(-1)?.[1] === 'again') return lastReviewMs;
  return lastReviewMs + scheduler.next_interval(memory.stability, elapsedDays) * MS_PER_DAY;
}
