// State that belongs to this device and is never pushed.
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { AnswerSource, PlanId, RecordKind } from '@/api/types';

import { createBooleanColumn, createJsonColumn, createSingletonIdColumn } from '../columns';

export const syncQueue = sqliteTable(
  'sync_queue',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    kind: text().$type<RecordKind | 'profile'>().notNull(),
    recordKey: text().notNull(),
    /** The server's reason for refusing the record. */
    rejection: text(),
  },
  (table) => [uniqueIndex('sync_queue_record_index').on(table.kind, table.recordKey)],
);

export const recordCursors = sqliteTable('record_cursors', {
  id: createSingletonIdColumn(),
  revision: integer().notNull(),
});

export const contentCursors = sqliteTable('content_cursors', {
  id: createSingletonIdColumn(),
  version: integer().notNull(),
  hasFullAccess: createBooleanColumn(),
});

export const entitlements = sqliteTable('entitlements', {
  id: createSingletonIdColumn(),
  active: createBooleanColumn(),
  plan: text().$type<PlanId>(),
  expiresAt: text(),
  lastCheckedAt: text().notNull(),
});

export const practiceSessions = sqliteTable('practice_sessions', {
  id: text().primaryKey(),
  title: text().notNull(),
  source: text().$type<AnswerSource>().notNull(),
  /** Set when the session was started from one module. */
  moduleId: text(),
  questionIds: createJsonColumn<string[]>().notNull(),
  flags: createJsonColumn<string[]>().notNull(),
  currentIndex: integer().notNull(),
  /** Set when the student opens the results. */
  isFinished: createBooleanColumn().default(false),
});

/** The exams that were started on this device. */
export const startedExams = sqliteTable('started_exams', { examId: text().primaryKey() });

export const dailyChallenges = sqliteTable('daily_challenges', {
  date: text().primaryKey(),
  /** Whether this is the challenge of paid accounts. */
  hasFullAccess: createBooleanColumn(),
  questionIds: createJsonColumn<string[]>().notNull(),
});

/** The choices made so far in an unfinished scenario. */
export const scenarioDrafts = sqliteTable('scenario_drafts', {
  scenarioId: text().primaryKey(),
  scenarioVersion: integer().notNull(),
  choices: createJsonColumn<number[]>().notNull(),
});
