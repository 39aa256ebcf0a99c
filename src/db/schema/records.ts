import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  AnswerSource,
  ExamSession,
  FlashcardReview,
  Profile,
  QuestionReport,
  Track,
} from '@/api/types';

import { createBooleanColumn, createJsonColumn, createSingletonIdColumn } from '../columns';

/** Stored as JSON, because the native SQLite bindings cut a string at a NUL character. */
function createUserTextColumn() {
  return createJsonColumn<string>().notNull();
}

export const profiles = sqliteTable('profiles', {
  userId: text().primaryKey(),
  email: text().notNull(),
  track: text().$type<Track>().notNull(),
  examDate: text(),
  dailyGoal: integer().notNull(),
  reminderTime: text(),
  streakAlerts: createBooleanColumn(),
  timezone: text().notNull(),
  onboardedAt: text(),
  updatedAt: text().notNull(),
  fieldTimestamps: createJsonColumn<Profile['fieldTimestamps']>().notNull().default({}),
  restoredAt: text(),
});

export const answers = sqliteTable(
  'answers',
  {
    id: text().primaryKey(),
    questionId: text().notNull(),
    questionVersion: integer().notNull(),
    chosenIndex: integer().notNull(),
    correct: createBooleanColumn(),
    sessionId: text(),
    source: text().$type<AnswerSource>().notNull(),
    answeredAt: text().notNull(),
    localDate: text().notNull(),
  },
  (table) => [
    // Covers the per-question statistics, so that they never read the table itself.
    index('answers_question_index').on(
      table.questionId,
      table.answeredAt,
      table.id,
      table.correct,
      table.source,
      table.sessionId,
      table.localDate,
    ),
    index('answers_session_index').on(table.sessionId),
    index('answers_date_index').on(table.localDate),
  ],
);

export const notes = sqliteTable('notes', {
  questionId: text().primaryKey(),
  id: text().notNull(),
  text: createUserTextColumn(),
  updatedAt: text().notNull(),
  deletedAt: text(),
});

export const bookmarks = sqliteTable('bookmarks', {
  questionId: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
});

export const examSessions = sqliteTable('exam_sessions', {
  id: text().primaryKey(),
  status: text().$type<ExamSession['status']>().notNull(),
  track: text().$type<Track>().notNull(),
  length: integer().notNull(),
  timed: createBooleanColumn(),
  currentIndex: integer().notNull(),
  scorePct: real(),
  startedAt: text().notNull(),
  endsAt: text(),
  submittedAt: text(),
  updatedAt: text().notNull(),
  filters: createJsonColumn<ExamSession['filters']>().notNull(),
  flags: createJsonColumn<string[]>().notNull(),
  crossedOutOptions: createJsonColumn<ExamSession['crossedOutOptions']>().notNull(),
  questionIds: createJsonColumn<string[]>().notNull(),
  questionSections: createJsonColumn<ExamSession['questionSections']>().notNull(),
});

export const scenarioAttempts = sqliteTable('scenario_attempts', {
  id: text().primaryKey(),
  scenarioId: text().notNull(),
  choices: createJsonColumn<number[]>().notNull(),
  points: integer().notNull(),
  completedAt: text().notNull(),
});

export const flashcardReviews = sqliteTable(
  'flashcard_reviews',
  {
    id: text().primaryKey(),
    flashcardId: text().notNull(),
    lastRating: text().$type<FlashcardReview['lastRating']>().notNull(),
    reviewedAt: text().notNull(),
  },
  (table) => [
    index('flashcard_reviews_card_index').on(table.flashcardId, table.reviewedAt, table.id),
  ],
);

export const streaks = sqliteTable('streaks', {
  id: createSingletonIdColumn(),
  current: integer().notNull(),
  longest: integer().notNull(),
  lastActiveDate: text().notNull(),
  updatedAt: text().notNull(),
});

export const milestones = sqliteTable('milestones', {
  code: text().primaryKey(),
  earnedAt: text().notNull(),
});

export const questionReports = sqliteTable('question_reports', {
  id: text().primaryKey(),
  questionId: text().notNull(),
  questionVersion: integer().notNull(),
  reason: text().$type<QuestionReport['reason']>().notNull(),
  comment: createUserTextColumn(),
  createdAt: text().notNull(),
});
