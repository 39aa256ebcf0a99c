import type { ContentUpdate, Profile, RecordPage } from '@/api/types';
import type { Database } from '@/db/connection';
import { startedExams } from '@/db/schema/device-state';
import { mergeServerRecords } from '@/db/synced-records';
import { openUserDatabase } from '@/db/user-database';
import { applyContentUpdate } from '@/features/content/db/apply-content-update';
import { applyRecordPage } from '@/features/sync/db/record-pages';

import { buildContentUpdate, buildProfile, buildRecordPage, USER_ID } from './factories';
import { createMemorySqliteDriver } from './memory-sqlite-driver';

export interface DatabaseSeed {
  profile?: Partial<Profile>;
  content?: Partial<ContentUpdate>;
  records?: Partial<RecordPage>;
  /** The id of an exam in `records` that was started on this device. */
  startedExamId?: string;
}

/** Creates a migrated database in the state that a first sync of `seed` would leave. */
export async function createTestDatabase(
  seed: DatabaseSeed = {},
  driver = createMemorySqliteDriver(),
): Promise<Database> {
  const { db } = await openUserDatabase(driver, USER_ID);
  await mergeServerRecords(db, 'profile', [buildProfile(seed.profile)]);
  await applyContentUpdate(db, buildContentUpdate(seed.content));
  await applyRecordPage(db, buildRecordPage(seed.records));
  if (seed.startedExamId) await db.insert(startedExams).values({ examId: seed.startedExamId });
  return db;
}
