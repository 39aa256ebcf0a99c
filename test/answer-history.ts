import type { Answer } from '@/api/types';
import { listDates } from '@/lib/dates';

import { buildAnswer } from './factories';

/** Builds one answer on each of `dayCount` consecutive days, from `startDate`. */
export function buildDailyAnswers(startDate: string, dayCount: number): Answer[] {
  return listDates(startDate, dayCount).map((localDate) => buildAnswer({ localDate }));
}

/** Builds `answerCount` answers, of which the first `correctCount` are correct. */
export function buildAnswerBatch(
  answerCount: number,
  correctCount: number,
  overrides: Partial<Answer> = {},
): Answer[] {
  return Array.from({ length: answerCount }, (_, index) =>
    buildAnswer({ correct: index < correctCount, ...overrides }),
  );
}
