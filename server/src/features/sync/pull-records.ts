import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { type Database, readSnapshot } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { createRevokedTokenError } from '../auth/access-tokens.ts';
import { recordStores, type RecordTable } from './record-stores.ts';
import { recordKindSchema, type RecordPage, recordPageSchema } from './schemas.ts';

/** A page ends with the revision that holds this record, so a revision is never split. */
const PAGE_RECORD_COUNT = 1000;

async function readLatestRevision(db: Database, userId: string): Promise<number> {
  const [user] = await db
    .select({ revision: users.syncRevision })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw createRevokedTokenError();
  return user.revision;
}

/** Returns undefined if fewer than a page of records follow `since`. */
async function findPageEndRevision(db: Database, userId: string, since: number) {
  const revisionQueries = Object.values(recordStores).map(
    ({ table }) => sql`(
      select revision from ${table} where user_id = ${userId} and revision > ${since}
      order by revision limit ${PAGE_RECORD_COUNT}
    )`,
  );
  const { rows } = await db.execute<{ revision: number }>(
    sql`${sql.join(revisionQueries, sql` union all `)} order by revision offset ${PAGE_RECORD_COUNT - 1} limit 1`,
  );
  return rows[0]?.revision;
}

export function pullRecords(db: Database, userId: string, since: number): Promise<RecordPage> {
  return readSnapshot(db, async (tx) => {
    const latestRevision = await readLatestRevision(tx, userId);
    const hasChanges = since < latestRevision;
    const pageEndRevision = hasChanges ? await findPageEndRevision(tx, userId, since) : undefined;
    const revision = pageEndRevision ?? latestRevision;

    const readRows = (table: RecordTable) =>
      tx
        .select()
        .from(table)
        .where(
          and(eq(table.userId, userId), gt(table.revision, since), lte(table.revision, revision)),
        );

    const page: Record<string, unknown> = { revision, hasMore: revision < latestRevision };
    for (const kind of recordKindSchema.options) {
      page[kind] = hasChanges ? await readRows(recordStores[kind].table) : [];
    }
    // Parsing drops the columns that are not part of a record.
    return recordPageSchema.parse(page);
  });
}
