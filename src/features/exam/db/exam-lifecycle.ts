import { randomUUID } from 'expo-crypto';

import type { ExamSession } from '@/api/types';
import type { Database } from '@/db/connection';
import { startedExams } from '@/db/schema/device-state';
import { saveRecord } from '@/db/synced-records';
import { readCandidates } from '@/features/practice/db/question-pool';
import { readSessionAnswers } from '@/features/questions/db/answer-queries';
import { getNextTimestamp } from '@/lib/dates';
import { calculatePercent } from '@/lib/format';

import { readExamSession } from './exam-queries';
import { readExamInProgress, readExamSummaries } from './exam-summaries';
import { type ExamCorrection, findExamCorrections } from '../utils/exam-corrections';
import { calculateExamDurationMs, isOverdue } from '../utils/exam-timing';
import { sampleQuestionIds } from '../utils/sample-questions';

export type ExamOptions = Pick<ExamSession, 'track' | 'length' | 'timed' | 'filters'>;

interface ExamRequest extends ExamOptions {
  /** The exam in progress that the student agreed to abandon. */
  abandonedExamId?: string;
}

export function saveExamEdit(tx: Database, session: ExamSession, changes: Partial<ExamSession>) {
  const updatedAt = getNextTimestamp(new Date(), session.updatedAt);
  return saveRecord(tx, 'examSessions', { ...session, ...changes, updatedAt });
}

/**
 * Saves a change that any phone may derive. It advances `updatedAt` by the smallest step, so that
 * the copy that the student edited last wins the merge, not the copy that was reconciled last.
 */
export function saveDerivedChange(
  tx: Database,
  session: ExamSession,
  changes: Partial<ExamSession>,
) {
  const updatedAt = new Date(Date.parse(session.updatedAt) + 1).toISOString();
  return saveRecord(tx, 'examSessions', { ...session, ...changes, updatedAt });
}

async function readScorePercent(tx: Database, session: ExamSession): Promise<number> {
  const latestAnswers = [...(await readSessionAnswers(tx, session.id)).values()];
  return calculatePercent(latestAnswers.filter(({ correct }) => correct).length, session.length);
}

async function saveExpiry(tx: Database, session: ExamSession): Promise<void> {
  const scorePct = await readScorePercent(tx, session);
  await saveDerivedChange(tx, session, {
    status: 'expired',
    scorePct,
    submittedAt: session.endsAt,
  });
}

/** Scores an exam whose time has run out. Returns false if it had already finished. */
export async function expireExam(tx: Database, examId: string): Promise<boolean> {
  const session = await readExamSession(tx, examId);
  if (session?.status !== 'inProgress') return false;

  await saveExpiry(tx, session);
  return true;
}

/** Runs `edit` only while the exam is in progress. After `endsAt`, it expires the exam instead. */
export async function editExam<Result>(
  tx: Database,
  examId: string,
  edit: (session: ExamSession) => Promise<Result>,
): Promise<Result | undefined> {
  const session = await readExamSession(tx, examId);
  if (session?.status !== 'inProgress') return;

  if (!isOverdue(session, new Date())) return edit(session);
  await saveExpiry(tx, session);
}

export function submitExam(tx: Database, examId: string): Promise<void> {
  return editExam(tx, examId, async (session) => {
    const scorePct = await readScorePercent(tx, session);
    const submittedAt = new Date().toISOString();
    await saveExamEdit(tx, session, { status: 'submitted', scorePct, submittedAt });
  });
}

/** Returns the id of the new exam, or that of an exam that is still in progress. */
export async function startExam(
  tx: Database,
  { abandonedExamId, ...options }: ExamRequest,
): Promise<string> {
  if (abandonedExamId) {
    await editExam(tx, abandonedExamId, (session) =>
      saveExamEdit(tx, session, { status: 'abandoned' }),
    );
  }
  const examInProgress = await readExamInProgress(tx);
  if (examInProgress) return examInProgress.id;

  const scope = { track: options.track, hasFullAccess: true };
  const pool = await readCandidates(tx, scope, options.filters);
  const questionIds = sampleQuestionIds(pool, options, Math.random);
  if (questionIds.length === 0)
    throw new Error(`No question matches the exam options ${JSON.stringify(options)}.`);

  const sectionsById = new Map(pool.map(({ id, blueprint }) => [id, blueprint]));
  const id = randomUUID();
  const now = new Date();
  const endsAt = new Date(now.getTime() + calculateExamDurationMs(questionIds.length));
  await saveRecord(tx, 'examSessions', {
    ...options,
    id,
    status: 'inProgress',
    length: questionIds.length,
    questionIds,
    questionSections: questionIds.flatMap((questionId) => sectionsById.get(questionId) ?? []),
    currentIndex: 0,
    flags: [],
    crossedOutOptions: {},
    scorePct: null,
    startedAt: now.toISOString(),
    endsAt: options.timed ? endsAt.toISOString() : null,
    submittedAt: null,
    updatedAt: now.toISOString(),
  });
  await tx.insert(startedExams).values({ examId: id });
  return id;
}

/** Applies and returns the corrections that merged records call for. It needs a complete pull. */
export async function reconcileExams(tx: Database): Promise<ExamCorrection[]> {
  const corrections = findExamCorrections(await readExamSummaries(tx), new Date());
  for (const { examId, changes } of corrections) {
    const session = await readExamSession(tx, examId);
    if (session) await saveDerivedChange(tx, session, changes);
  }
  return corrections;
}
