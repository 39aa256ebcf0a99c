import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type SQLiteColumn, type SQLiteTable, SQLiteTransaction } from 'drizzle-orm/sqlite-core';

import type { Profile, RecordKind, RecordPage } from '@/api/types';

import { upsertRows } from './bulk-sql';
import { SINGLETON_ID } from './columns';
import type { Database } from './connection';
import * as tables from './schema/records';

export type RecordsByKind = { [Kind in RecordKind]: RecordPage[Kind][number] } & {
  profile: Profile;
};

export type SyncedKind = keyof RecordsByKind;

interface SyncedTable {
  table: SQLiteTable;
  keyColumn: SQLiteColumn;
  /**
   * When an incoming copy replaces the stored one. It holds for a tie, so that devices converge on
   * the server's copy. An append-only table has none.
   */
  replaceCondition?: SQL;
}

function defineAppendOnly(table: SQLiteTable, keyColumn: SQLiteColumn): SyncedTable {
  return { table, keyColumn };
}

function defineLatestWins(
  table: SQLiteTable,
  keyColumn: SQLiteColumn,
  replaceCondition = sql`excluded.updated_at >= updated_at`,
): SyncedTable {
  return { table, keyColumn, replaceCondition };
}

function rankExamStatus(status: SQLWrapper): SQL {
  return sql`case ${status} when 'submitted' then 3 when 'expired' then 2 when 'abandoned' then 1 else 0 end`;
}

export const syncedTables: Record<SyncedKind, SyncedTable> = {
  answers: defineAppendOnly(tables.answers, tables.answers.id),
  scenarioAttempts: defineAppendOnly(tables.scenarioAttempts, tables.scenarioAttempts.id),
  flashcardReviews: defineAppendOnly(tables.flashcardReviews, tables.flashcardReviews.id),
  milestones: defineAppendOnly(tables.milestones, tables.milestones.code),
  questionReports: defineAppendOnly(tables.questionReports, tables.questionReports.id),
  profile: defineLatestWins(tables.profiles, tables.profiles.userId),
  notes: defineLatestWins(tables.notes, tables.notes.questionId),
  bookmarks: defineLatestWins(tables.bookmarks, tables.bookmarks.questionId),
  streaks: defineLatestWins(tables.streaks, tables.streaks.id),
  examSessions: defineLatestWins(
    tables.examSessions,
    tables.examSessions.id,
    sql`(${rankExamStatus(sql`excluded.status`)}, excluded.updated_at)
      >= (${rankExamStatus(sql`status`)}, updated_at)`,
  ),
};

/** The kinds that `/sync` carries. The profile has an endpoint of its own. */
export const RECORD_KINDS = Object.keys(syncedTables).filter(
  (kind): kind is RecordKind => kind !== 'profile',
);

/**
 * Stores a local change and its queue entry in one transaction. A change that the server would
 * ignore, such as reopening a finished exam, is ignored here too: no later pull would undo it.
 */
export async function saveRecord<Kind extends SyncedKind>(
  db: Database,
  kind: Kind,
  record: RecordsByKind[Kind],
): Promise<void> {
  const { table, keyColumn, replaceCondition = sql`false` } = syncedTables[kind];
  const row: Record<string, unknown> = record;
  const recordKey = String(row[keyColumn.name] ?? SINGLETON_ID);

  async function writeRecord(tx: Database): Promise<void> {
    await upsertRows(tx, table, [row], replaceCondition);
    // A replaced entry gets a new id, so that a push already under way does not confirm this change.
    await tx.run(sql`replace into sync_queue (kind, record_key) values (${kind}, ${recordKey})`);
  }

  // Inside a transaction, a savepoint would only add two statements.
  const isInTransaction: boolean = db instanceof SQLiteTransaction;
  await (isInTransaction ? writeRecord(db) : db.transaction(writeRecord));
}

/** Stores the server's copies, except where the local copy is newer. */
export async function mergeServerRecords<Kind extends SyncedKind>(
  db: Database,
  kind: Kind,
  records: RecordsByKind[Kind][],
): Promise<void> {
  const { table, replaceCondition } = syncedTables[kind];
  await upsertRows(db, table, records, replaceCondition);
}
