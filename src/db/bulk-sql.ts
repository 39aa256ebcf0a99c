// These pass their data as one JSON parameter, so SQLite's limit on variables does not apply.
import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './connection';

type Row = Record<string, unknown>;

export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

function encodeRow(row: Row, columns: [string, SQLiteColumn][]): unknown[] {
  return columns.map(([field, column]) => {
    const value = row[field] ?? column.default;
    return value === undefined ? null : column.mapToDriverValue(value);
  });
}

/**
 * Inserts `rows`, which all have the same fields. Where the primary key exists and `updateCondition`
 * holds, it updates those fields and leaves the other columns unchanged.
 */
export async function upsertRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
  updateCondition?: SQL,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns: [string, SQLiteColumn][] = Object.entries(getTableColumns(table));
  const json = JSON.stringify(rows.map((row) => encodeRow(row, columns)));
  const selection = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const updates = columns
    .filter(([field]) => field in firstRow)
    .map(([field]) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]);

  await db
    .insert<SQLiteTable>(table)
    // Without a WHERE clause, SQLite parses ON CONFLICT as the start of a join condition.
    .select(sql`select ${selection} from json_each(${json}) where true`)
    .onConflictDoUpdate({
      target: columns.map(([, column]) => column).filter((column) => column.primary),
      set: Object.fromEntries(updates),
      setWhere: updateCondition,
    });
}
