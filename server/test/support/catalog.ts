import { sql } from 'drizzle-orm';

import type { Database } from '../../src/db/connection.ts';

/** Searches every table in the catalog. Maps a table's name to its rows that contain a text. */
export async function findRowsContaining(db: Database, texts: string[]) {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select relid::regclass::text as name from pg_stat_user_tables`,
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.execute<{ json: string }>(
      sql`select to_json(t)::text as json from ${sql.raw(name)} t order by 1`,
    );
    const matches = rows
      .map(({ json }) => json)
      .filter((json) => texts.some((text) => json.includes(text)));
    if (matches.length > 0) rowsByTable[name] = matches;
  }
  return rowsByTable;
}
