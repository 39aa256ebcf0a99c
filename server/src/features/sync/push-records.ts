import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/accounts.ts';
import { formatIssues } from '../../lib/field-schemas.ts';
import { createRevokedTokenError } from '../auth/access-tokens.ts';
import { recordStores } from './record-stores.ts';
import {
  recordBatchSchema,
  type RecordKind,
  recordKindSchema,
  type RejectedRecord,
} from './schemas.ts';

/** Listing every issue of 1,000 invalid exams would block the process for seconds. */
const MAX_EXPLAINED_REJECTION_COUNT = 10;

/** Validates each record on its own, so that an invalid one does not block the others. */
function validateRecords(kind: RecordKind, records: unknown[]) {
  const schema = recordBatchSchema.shape[kind].element;
  const accepted: Record<string, unknown>[] = [];
  const rejected: RejectedRecord[] = [];
  for (const [index, record] of records.entries()) {
    if (rejected.length >= MAX_EXPLAINED_REJECTION_COUNT && !z.validate(schema, record)) {
      rejected.push({ kind, index, message: 'Invalid record' });
      continue;
    }
    const result = schema.safeParse(record);
    if (result.success) accepted.push(result.data);
    else rejected.push({ kind, index, message: formatIssues(result.error).join('; ') });
  }
  return { kind, accepted, rejected };
}

/** The row lock lasts until commit, so a user's revisions become visible in order. */
async function incrementRevision(tx: Database, userId: string): Promise<number> {
  const [user] = await tx
    .update(users)
    .set({ syncRevision: sql`${users.syncRevision} + 1` })
    .where(eq(users.id, userId))
    .returning({ revision: users.syncRevision });
  if (!user) throw createRevokedTokenError();
  return user.revision;
}

/** Stores the valid records of `batch` under one new revision. */
export async function pushRecords(
  db: Database,
  userId: string,
  batch: Partial<Record<RecordKind, unknown[]>>,
): Promise<{ accepted: object[]; rejected: RejectedRecord[] }> {
  const groups = recordKindSchema.options.map((kind) => validateRecords(kind, batch[kind] ?? []));
  const acceptedGroups = groups.filter(({ accepted }) => accepted.length > 0);

  if (acceptedGroups.length > 0) {
    await db.transaction(async (tx) => {
      const revision = await incrementRevision(tx, userId);
      for (const { kind, accepted } of acceptedGroups) {
        const rows = accepted.map((record) => ({ ...record, userId, revision }));
        await recordStores[kind].writeRows(tx, rows);
      }
    });
  }
  return {
    accepted: groups.flatMap(({ accepted }) => accepted),
    rejected: groups.flatMap(({ rejected }) => rejected),
  };
}
