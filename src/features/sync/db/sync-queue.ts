import { and, count, eq, getTableColumns, gt, isNotNull, ne, sql } from 'drizzle-orm';

import type { RecordKind } from '@/api/types';
import { countWhere } from '@/db/aggregates';
import { isInList } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import { syncQueue } from '@/db/schema/device-state';
import { profiles } from '@/db/schema/records';
import { syncedTables } from '@/db/synced-records';

const PUSH_PAGE_SIZE = 100;

interface QueuedRecord {
  entryId: number;
  record: object;
}

/** Reads the queued records that follow entry `afterEntryId`, grouped by kind. */
export function readQueuePage(db: Database, afterEntryId: number) {
  return db.transaction(async (tx) => {
    const entries = await tx
      .select()
      .from(syncQueue)
      .where(and(gt(syncQueue.id, afterEntryId), ne(syncQueue.kind, 'profile')))
      .orderBy(syncQueue.id)
      .limit(PUSH_PAGE_SIZE);
    const entryIds = entries.map((entry) => entry.id);

    const recordsByKind = new Map<RecordKind, QueuedRecord[]>();
    for (const kind of new Set(
      entries.map((entry) => entry.kind).filter((kind) => kind !== 'profile'),
    )) {
      const { table, keyColumn } = syncedTables[kind];
      const records = await tx
        .select({ entryId: syncQueue.id, record: getTableColumns(table) })
        .from(syncQueue)
        .innerJoin(table, eq(keyColumn, syncQueue.recordKey))
        .where(and(eq(syncQueue.kind, kind), isInList(syncQueue.id, entryIds)));
      recordsByKind.set(kind, records);
    }
    return { entryIds, recordsByKind };
  });
}

export async function readQueuedProfile(db: Database) {
  const [queuedProfile] = await db
    .select({ entryId: syncQueue.id, rejection: syncQueue.rejection, profile: profiles })
    .from(syncQueue)
    .innerJoin(profiles, eq(profiles.userId, syncQueue.recordKey))
    .where(eq(syncQueue.kind, 'profile'));
  return queuedProfile;
}

/** Queues the profile and every stored record. */
export async function queueAllRecords(tx: Database): Promise<void> {
  for (const [kind, { table, keyColumn }] of Object.entries(syncedTables)) {
    await tx.run(
      sql`replace into sync_queue (kind, record_key) select ${kind}, ${keyColumn} from ${table}`,
    );
  }
}

export async function deleteQueueEntries(db: Database, entryIds: number[]): Promise<void> {
  await db.delete(syncQueue).where(isInList(syncQueue.id, entryIds));
}

export async function markEntryRejected(
  db: Database,
  entryId: number,
  rejection: string,
): Promise<void> {
  await db.update(syncQueue).set({ rejection }).where(eq(syncQueue.id, entryId));
}

export async function countQueueEntries(db: Database) {
  const [counts = { totalCount: 0, answerCount: 0, rejectedCount: 0 }] = await db
    .select({
      totalCount: count(),
      answerCount: countWhere(eq(syncQueue.kind, 'answers')),
      rejectedCount: countWhere(isNotNull(syncQueue.rejection)),
    })
    .from(syncQueue);
  return counts;
}
