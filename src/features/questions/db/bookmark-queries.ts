import { eq } from 'drizzle-orm';

import type { Bookmark } from '@/api/types';
import type { Database } from '@/db/connection';
import { bookmarks } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import { getNextTimestamp } from '@/lib/dates';

async function readBookmark(db: Database, questionId: string): Promise<Bookmark | undefined> {
  const [bookmark] = await db.select().from(bookmarks).where(eq(bookmarks.questionId, questionId));
  return bookmark;
}

export async function readIsBookmarked(db: Database, questionId: string): Promise<boolean> {
  return (await readBookmark(db, questionId))?.deletedAt === null;
}

/** A removal is stored as a tombstone, so that a stale device cannot restore the bookmark. */
export async function saveBookmark(
  tx: Database,
  { questionId, isBookmarked }: { questionId: string; isBookmarked: boolean },
): Promise<void> {
  const previous = await readBookmark(tx, questionId);
  const updatedAt = getNextTimestamp(new Date(), previous?.updatedAt);

  await saveRecord(tx, 'bookmarks', {
    questionId,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: isBookmarked ? null : updatedAt,
  });
}
