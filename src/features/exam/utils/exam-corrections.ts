import type { ExamSession } from '@/api/types';
import { calculatePercent } from '@/lib/format';

import { isScoredExam } from './exam-status';
import type { ExamSummary } from './exam-summary';
import { isOverdue } from './exam-timing';

export interface ExamCorrection {
  examId: string;
  changes: Partial<Pick<ExamSession, 'status' | 'scorePct'>>;
}

/** A total order that reads only synced fields, so that every phone keeps the same exam. */
export function compareByPrecedence(first: ExamSummary, second: ExamSummary): number {
  return (
    second.answeredCount - first.answeredCount ||
    Date.parse(second.startedAt) - Date.parse(first.startedAt) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Leaves another device's exam alone, because that device may hold answers that are not uploaded. */
function findDuplicateExams(exams: ExamSummary[], now: Date): ExamCorrection[] {
  // An overdue exam is about to be scored, so it must not displace one that can still be finished.
  return exams
    .filter((exam) => exam.status === 'inProgress' && !isOverdue(exam, now))
    .sort(compareByPrecedence)
    .slice(1)
    .filter((exam) => exam.isStartedHere)
    .map(({ id }) => ({ examId: id, changes: { status: 'abandoned' } }));
}

function findStaleScores(exams: ExamSummary[]): ExamCorrection[] {
  return exams.filter(isScoredExam).flatMap((exam) => {
    const scorePct = calculatePercent(exam.correctCount, exam.length);
    return scorePct === exam.scorePct ? [] : [{ examId: exam.id, changes: { scorePct } }];
  });
}

/** Returns the changes that merged records call for. Once they are applied, it returns none. */
export function findExamCorrections(exams: ExamSummary[], now: Date): ExamCorrection[] {
  return [...findDuplicateExams(exams, now), ...findStaleScores(exams)];
}
