import { countDistinct, desc, eq, ne, type SQL, sql } from 'drizzle-orm';

import { countWhere } from '@/db/aggregates';
import type { Database } from '@/db/connection';
import { answers, examSessions } from '@/db/schema/records';
import { isScoredAnswer } from '@/db/scored-answers';

import { compareByPrecedence } from '../utils/exam-corrections';
import type { ExamSummary } from '../utils/exam-summary';

/** Returns the exams that meet `condition`, newest first, with the counts of their answers. */
export function readExamSummaries(db: Database, condition?: SQL): Promise<ExamSummary[]> {
  return db
    .select({
      id: examSessions.id,
      status: examSessions.status,
      track: examSessions.track,
      length: examSessions.length,
      scorePct: examSessions.scorePct,
      startedAt: examSessions.startedAt,
      endsAt: examSessions.endsAt,
      isStartedHere: sql`exam_sessions.id in (select exam_id from started_exams)`.mapWith(Boolean),
      answeredCount: countDistinct(answers.questionId),
      correctCount: countWhere(sql`${answers.correct} and ${isScoredAnswer}`),
    })
    .from(examSessions)
    .leftJoin(answers, eq(answers.sessionId, examSessions.id))
    .where(condition)
    .groupBy(examSessions.id)
    .orderBy(desc(examSessions.startedAt), examSessions.id);
}

/** Two exams can be in progress until reconciliation. The one with higher precedence is first. */
export async function readExamsInProgress(db: Database): Promise<ExamSummary[]> {
  const exams = await readExamSummaries(db, eq(examSessions.status, 'inProgress'));
  return exams.sort(compareByPrecedence);
}

export async function readExamInProgress(db: Database): Promise<ExamSummary | null> {
  return (await readExamsInProgress(db))[0] ?? null;
}

export function readPastExams(db: Database): Promise<ExamSummary[]> {
  return readExamSummaries(db, ne(examSessions.status, 'inProgress'));
}
