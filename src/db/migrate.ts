import { sql } from 'drizzle-orm';

import type { Database } from './connection';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** Applies the `scripts` that have not run yet. SQLite's `user_version` counts those that have. */
export async function migrateDatabase(db: Database, scripts: string[]): Promise<void> {
  await db.transaction(async (tx) => {
    const [row] = await tx.values<[number]>(sql`pragma user_version`);
    const pendingScripts = scripts.slice(row?.[0]);
    if (pendingScripts.length === 0) return;

    for (const statement of pendingScripts.flatMap((script) => script.split(STATEMENT_SEPARATOR))) {
      await tx.run(sql.raw(statement));
    }
    await tx.run(sql.raw(`pragma user_version = ${scripts.length}`));
  });
}
