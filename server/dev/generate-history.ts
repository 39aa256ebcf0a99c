import { randomUUID } from 'node:crypto';

import dayjs, { type Dayjs } from 'dayjs';

import type { questions } from '../src/db/schema/content.ts';
import type { RecordPage } from '../src/features/sync/schemas.ts';

type Question = typeof questions.$inferSelect;
type Answer = RecordPage['answers'][number];

export const HISTORY_TRACK = 'usCombined';

/** The accuracy of each day, up to yesterday. Null is a day without answers. */
const DAILY_PERCENTS = [
  ...[50, 55, 50, 60, 55, 60, null, 55, 60, 65, 60, 65, 70, 60, 65],
  ...[70, 65, null, 65, 70, 75, 70, 75, 80, 70, 75, 80, 75, 85, 80],
];
const EXAM_DAY_INDEX = 24;
const PRACTICE_LENGTH = 20;
const EXAM_LENGTH = 30;
const BOOKMARK_COUNT = 6;
const STUDY_HOUR = 12;

function getStudyTimestamp(date: Dayjs, minuteOffset: number): string {
  return date.startOf('day').hour(STUDY_HOUR).minute(minuteOffset).toISOString();
}

interface StudySession {
  id: string;
  source: 'practice' | 'exam';
  date: Dayjs;
  questions: Question[];
  correctCount: number;
}

function planSessions(bank: Question[], now: Date): StudySession[] {
  const unusedQuestions = [...bank];

  return DAILY_PERCENTS.flatMap((percent, dayIndex) => {
    if (percent === null || unusedQuestions.length === 0) return [];
    const isExam = dayIndex === EXAM_DAY_INDEX;
    const sessionQuestions = unusedQuestions.splice(0, isExam ? EXAM_LENGTH : PRACTICE_LENGTH);
    return {
      id: randomUUID(),
      source: isExam ? 'exam' : 'practice',
      date: dayjs(now).add(dayIndex - DAILY_PERCENTS.length, 'day'),
      questions: sessionQuestions,
      correctCount: Math.round((sessionQuestions.length * percent) / 100),
    };
  });
}

function buildAnswers(session: StudySession): Answer[] {
  return session.questions.map(({ id, version, correctIndex, options }, index) => {
    const correct = index < session.correctCount;
    return {
      id: randomUUID(),
      questionId: id,
      questionVersion: version,
      chosenIndex: correct ? correctIndex : (correctIndex + 1) % options.length,
      correct,
      sessionId: session.id,
      source: session.source,
      answeredAt: getStudyTimestamp(session.date, index),
      localDate: session.date.format('YYYY-MM-DD'),
    };
  });
}

function buildExamSession(session: StudySession): RecordPage['examSessions'][number] {
  const { length } = session.questions;
  const submittedAt = getStudyTimestamp(session.date, length);
  return {
    id: session.id,
    track: HISTORY_TRACK,
    status: 'submitted',
    length,
    timed: false,
    filters: { cognitiveLevels: [], settings: [] },
    questionIds: session.questions.map(({ id }) => id),
    flags: [],
    questionSections: [],
    crossedOutOptions: {},
    currentIndex: length - 1,
    scorePct: (100 * session.correctCount) / length,
    startedAt: getStudyTimestamp(session.date, 0),
    endsAt: null,
    submittedAt,
    updatedAt: submittedAt,
  };
}

/** Generates a month of records from `bank`. The app derives the streak and the milestones. */
export function generateHistory(bank: Question[], now: Date) {
  const sessions = planSessions(bank, now);
  const answers = sessions.flatMap(buildAnswers);

  return {
    answers,
    examSessions: sessions.filter(({ source }) => source === 'exam').map(buildExamSession),
    bookmarks: answers.slice(-BOOKMARK_COUNT).map(({ questionId, answeredAt }) => ({
      questionId,
      createdAt: answeredAt,
      updatedAt: answeredAt,
      deletedAt: null,
    })),
  };
}
