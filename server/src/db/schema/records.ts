import {
  type AnyPgColumn,
  boolean,
  date,
  doublePrecision,
  type ExtraConfigColumn,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { escapedText, isoTimestamp } from '../columns.ts';
import { createUserIdColumn } from './accounts.ts';
import {
  answerSourceEnum,
  blueprintSectionEnum,
  examStatusEnum,
  flashcardRatingEnum,
  reportReasonEnum,
  trackEnum,
} from './enums.ts';

function createSyncColumns() {
  return { userId: createUserIdColumn(), revision: integer().notNull() };
}

/** Keys start with the user id, so one user's record can never collide with another's. */
function createSyncIndexes(
  table: { userId: ExtraConfigColumn; revision: ExtraConfigColumn },
  keyColumn: AnyPgColumn,
) {
  return [
    primaryKey({ columns: [table.userId, keyColumn] }),
    index().on(table.userId, table.revision),
  ];
}

export const answers = pgTable(
  'answers',
  {
    ...createSyncColumns(),
    id: uuid().notNull(),
    questionId: text().notNull(),
    questionVersion: integer().notNull(),
    chosenIndex: integer().notNull(),
    correct: boolean().notNull(),
    sessionId: uuid(),
    source: answerSourceEnum().notNull(),
    answeredAt: isoTimestamp().notNull(),
    localDate: date().notNull(),
  },
  (table) => createSyncIndexes(table, table.id),
);

export const notes = pgTable(
  'notes',
  {
    ...createSyncColumns(),
    id: uuid().notNull(),
    questionId: text().notNull(),
    text: escapedText().notNull(),
    updatedAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
  },
  (table) => createSyncIndexes(table, table.questionId),
);

export const bookmarks = pgTable(
  'bookmarks',
  {
    ...createSyncColumns(),
    questionId: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
  },
  (table) => createSyncIndexes(table, table.questionId),
);

export const examSessions = pgTable(
  'exam_sessions',
  {
    ...createSyncColumns(),
    id: uuid().notNull(),
    track: trackEnum().notNull(),
    length: integer().notNull(),
    timed: boolean().notNull(),
    filters: jsonb().notNull(),
    questionIds: text().array().notNull(),
    questionSections: blueprintSectionEnum().array().notNull(),
    flags: text().array().notNull(),
    crossedOutOptions: jsonb().notNull(),
    currentIndex: integer().notNull(),
    status: examStatusEnum().notNull(),
    scorePct: doublePrecision(),
    startedAt: isoTimestamp().notNull(),
    endsAt: isoTimestamp(),
    submittedAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => createSyncIndexes(table, table.id),
);

export const scenarioAttempts = pgTable(
  'scenario_attempts',
  {
    ...createSyncColumns(),
    id: uuid().notNull(),
    scenarioId: text().notNull(),
    choices: integer().array().notNull(),
    points: integer().notNull(),
    completedAt: isoTimestamp().notNull(),
  },
  (table) => createSyncIndexes(table, table.id),
);

export const flashcardReviews = pgTable(
  'flashcard_reviews',
  {
    ...createSyncColumns(),
    id: uuid().notNull(),
    flashcardId: text().notNull(),
    lastRating: flashcardRatingEnum().notNull(),
    reviewedAt: isoTimestamp().notNull(),
  },
  (table) => createSyncIndexes(table, table.id),
);

export const streaks = pgTable(
  'streaks',
  {
    ...createSyncColumns(),
    current: integer().notNull(),
    longest: integer().notNull(),
    lastActiveDate: date().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const milestones = pgTable(
  'milestones',
  { ...createSyncColumns(), code: text().notNull(), earnedAt: isoTimestamp().notNull() },
  (table) => createSyncIndexes(table, table.code),
);

export const questionReports = pgTable(
  'question_reports',
  {
    ...createSyncColumns(),
    id: uuid().notNull(),
    questionId: text().notNull(),
    questionVersion: integer().notNull(),
    reason: reportReasonEnum().notNull(),
    comment: escapedText().notNull(),
    createdAt: isoTimestamp().notNull(),
    /** Set by editors, never by a push. */
    isResolved: boolean().notNull().default(false),
  },
  (table) => createSyncIndexes(table, table.id),
);
