import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import * as tables from '../../db/schema/records.ts';
import type { RecordKind } from './schemas.ts';

export type RecordTable = PgTable & { userId: PgColumn; revision: PgColumn };

interface RecordStore {
  table: RecordTable;
  writeRows: (db: Database, rows: Record<string, unknown>[]) => Promise<void>;
}

/**
 * Sends the rows as one JSON parameter, because building a parameter for each value dominates the
 * cost of a push. `table` must have no JSON column, whose value would be encoded twice.
 */
function createAppendOnlyStore(table: RecordTable): RecordStore {
  const tableColumns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
    name: toSnakeCase(field),
  }));

  return {
    table,
    async writeRows(db, rows) {
      // A column that the records lack keeps its default.
      const columns = tableColumns.filter(({ field }) => rows.some((row) => field in row));
      const columnNames = sql.raw(columns.map(({ name }) => `"${name}"`).join(', '));
      const encodedRows = rows.map((row) =>
        Object.fromEntries(
          columns.map(({ field, column, name }) => [
            name,
            row[field] === null ? null : column.mapToDriverValue(row[field]),
          ]),
        ),
      );
      await db.execute(sql`
        insert into ${table} (${columnNames})
        select ${columnNames}
        from json_populate_recordset(null::${table}, ${JSON.stringify(encodedRows)})
        on conflict do nothing
      `);
    },
  };
}

/** A pushed row replaces the stored row with the same key only if `isNewer` holds. */
function createLatestWinsStore(
  table: RecordTable & { updatedAt: PgColumn },
  keyColumns: PgColumn[],
  isNewer: SQL = sql`excluded.updated_at > ${table.updatedAt}`,
): RecordStore {
  const target = [table.userId, ...keyColumns];
  return {
    table,
    async writeRows(db, rows) {
      // One statement a row, because an upsert cannot touch the same key twice.
      for (const row of rows) {
        await db
          .insert(table)
          .values(row)
          .onConflictDoUpdate({ target, set: row, setWhere: isNewer });
      }
    },
  };
}

const { bookmarks, examSessions, notes } = tables;

export const recordStores: Record<RecordKind, RecordStore> = {
  answers: createAppendOnlyStore(tables.answers),
  scenarioAttempts: createAppendOnlyStore(tables.scenarioAttempts),
  flashcardReviews: createAppendOnlyStore(tables.flashcardReviews),
  milestones: createAppendOnlyStore(tables.milestones),
  questionReports: createAppendOnlyStore(tables.questionReports),
  notes: createLatestWinsStore(notes, [notes.questionId]),
  bookmarks: createLatestWinsStore(bookmarks, [bookmarks.questionId]),
  streaks: createLatestWinsStore(tables.streaks, []),
  // exam_status values sort by precedence, so a stale device cannot reopen a finished exam.
  examSessions: createLatestWinsStore(
    examSessions,
    [examSessions.id],
    sql`(excluded.status, excluded.updated_at) > (${examSessions.status}, ${examSessions.updatedAt})`,
  ),
};
