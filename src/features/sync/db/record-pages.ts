import type { RecordPage } from '@/api/types';
import { upsertRows } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import { recordCursors } from '@/db/schema/device-state';
import { mergeServerRecords, RECORD_KINDS } from '@/db/synced-records';

export async function readPulledRevision(db: Database): Promise<number> {
  const [cursor] = await db.select().from(recordCursors);
  return cursor?.revision ?? 0;
}

/** Stores the page's records and its cursor together, so that an interrupted pull skips nothing. */
export function applyRecordPage(db: Database, page: RecordPage): Promise<void> {
  return db.transaction(async (tx) => {
    for (const kind of RECORD_KINDS) await mergeServerRecords(tx, kind, page[kind]);
    await upsertRows(tx, recordCursors, [{ revision: page.revision }]);
  });
}
