import { getResponseData } from '@/api/api-error';
import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/connection';

import { syncProfile } from './sync-profile';
import { applyRecordPage, readPulledRevision } from '../db/record-pages';
import { deleteQueueEntries, markEntryRejected, readQueuePage } from '../db/sync-queue';

/** Pushes one page, and returns the id of its last entry, or undefined if the queue has no more. */
async function pushPage(db: Database, api: ApiClient, afterEntryId: number) {
  const { entryIds, recordsByKind } = await readQueuePage(db, afterEntryId);
  if (entryIds.length === 0) return undefined;

  const body = Object.fromEntries(
    [...recordsByKind].map(([kind, records]) => [kind, records.map(({ record }) => record)]),
  );
  const { rejected } = getResponseData(await api.POST('/sync', { body }));

  const confirmedIds = new Set(entryIds);
  for (const { kind, index, message } of rejected) {
    const entryId = recordsByKind.get(kind)?.[index]?.entryId;
    if (entryId === undefined)
      throw new Error(`The server rejected ${kind}[${index}], which was not sent.`);
    confirmedIds.delete(entryId);
    await markEntryRejected(db, entryId, message);
  }
  await deleteQueueEntries(db, [...confirmedIds]);
  return entryIds.at(-1);
}

async function pushRecords(db: Database, api: ApiClient): Promise<void> {
  let lastEntryId: number | undefined = 0;
  while (lastEntryId !== undefined) lastEntryId = await pushPage(db, api, lastEntryId);
}

async function pullRecords(db: Database, api: ApiClient): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const since = await readPulledRevision(db);
    const page = getResponseData(await api.GET('/sync', { params: { query: { since } } }));
    await applyRecordPage(db, page);
    hasMore = page.hasMore;
  }
}

/** Safe to repeat or interrupt at any point. A rejected record stays queued for the next run. */
export async function syncRecords(db: Database, api: ApiClient): Promise<void> {
  await syncProfile(db, api);
  await pushRecords(db, api);
  await pullRecords(db, api);
}
