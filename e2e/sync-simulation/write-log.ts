// States the merge rules independently of the SQL in the app and the server.
import type { SyncedKind } from '@/db/synced-records';

import { EXAM_STATUSES } from './random-records';

export type Row = Record<string, unknown>;

const KEY_FIELDS: Partial<Record<SyncedKind, string>> = {
  notes: 'questionId',
  bookmarks: 'questionId',
  milestones: 'code',
  profile: 'userId',
};

export function getRecordKey(kind: SyncedKind, record: Row): string {
  return kind === 'streaks' ? kind : `${kind}/${record[KEY_FIELDS[kind] ?? 'id']}`;
}

/** Returns a string that sorts by exam status, then by `updatedAt`. */
function getPrecedence({ status, updatedAt }: Row): string {
  return `${EXAM_STATUSES.findIndex((candidate) => candidate === status)}/${updatedAt}`;
}

/** Keeps, for each record key, the writes of the highest precedence. Any one of them may win. */
export function createWriteLog() {
  const winnersByKey = new Map<string, Row[]>();

  function logWrite(kind: SyncedKind, record: Row): void {
    const key = getRecordKey(kind, record);
    const versions = [...(winnersByKey.get(key) ?? []), record];
    const maxPrecedence = versions.map(getPrecedence).sort().at(-1);
    winnersByKey.set(
      key,
      versions.filter((version) => getPrecedence(version) === maxPrecedence),
    );
  }

  return { winnersByKey, logWrite };
}
