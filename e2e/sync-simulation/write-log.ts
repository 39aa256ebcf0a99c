// States the merge rules independently of the SQL in the app and the server.
import { z } from 'zod';

import type { Database } from '@/db/connection';
import { type SyncedKind, syncedTables } from '@/db/synced-records';

import { EXAM_STATUSES, SYNCED_KINDS } from './random-records';

export type Row = Record<string, unknown>;

const KEY_FIELDS: Partial<Record<SyncedKind, string>> = {
  notes: 'questionId',
  bookmarks: 'questionId',
  milestones: 'code',
};

const fieldTimestampsSchema = z.record(z.string(), z.string());

/** Returns the parts of `record` that merge independently: each field of a profile, or the whole. */
function splitRecord(kind: SyncedKind, record: Row): [key: string, part: Row][] {
  if (kind === 'profile') {
    return Object.entries(fieldTimestampsSchema.parse(record.fieldTimestamps)).map(
      ([field, updatedAt]) => [`profile/${field}`, { value: record[field], updatedAt }],
    );
  }
  return [[kind === 'streaks' ? kind : `${kind}/${record[KEY_FIELDS[kind] ?? 'id']}`, record]];
}

export async function readRecordsByKey(db: Database): Promise<Record<string, Row>> {
  const entries: [string, Row][] = [];
  for (const kind of SYNCED_KINDS) {
    const rows = await db.select().from(syncedTables[kind].table);
    entries.push(...rows.flatMap((row) => splitRecord(kind, row)));
  }
  return Object.fromEntries(entries);
}

/** Returns a string that sorts by exam status, then by `updatedAt`. */
function getPrecedence({ status, updatedAt }: Row): string {
  return `${EXAM_STATUSES.findIndex((candidate) => candidate === status)}/${updatedAt}`;
}

/** Keeps, for each record key, the writes of the highest precedence. Any one of them may win. */
export function createWriteLog() {
  const winnersByKey = new Map<string, Row[]>();

  function logWrite(kind: SyncedKind, record: Row): void {
    for (const [key, part] of splitRecord(kind, record)) {
      const versions = [...(winnersByKey.get(key) ?? []), part];
      const maxPrecedence = versions.map(getPrecedence).sort().at(-1);
      winnersByKey.set(
        key,
        versions.filter((version) => getPrecedence(version) === maxPrecedence),
      );
    }
  }

  return { winnersByKey, logWrite };
}
