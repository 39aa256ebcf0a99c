import { count, eq, max, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { isInList } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import { flashcardReviews as reviews } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import { getNextTimestamp } from '@/lib/dates';

import { calculateDueTimeMs, type FlashcardRating, type ReviewLog } from '../utils/schedule';

type SchedulesByCardId = Map<string, { reviewCount: number; dueTimeMs: number | null }>;

/** The log is append-only, so a cached schedule is valid while its `reviewCount` is unchanged. */
const scheduleCaches = new WeakMap<Database, SchedulesByCardId>();

function readReviewLogs(db: Database, cardIds: string[]) {
  return db
    .select({
      cardId: reviews.flashcardId,
      // The id breaks a timestamp tie in the same way on every device.
      log: sql`json_group_array(
        json_array(${reviews.reviewedAt}, ${reviews.lastRating})
        order by ${reviews.reviewedAt}, ${reviews.id}
      )`.mapWith((json: string): ReviewLog => JSON.parse(json)),
    })
    .from(reviews)
    .where(isInList(reviews.flashcardId, cardIds))
    .groupBy(reviews.flashcardId);
}

/** Returns the schedule of each reviewed card, and replays only the logs that have grown. */
export async function readSchedules(db: Database): Promise<SchedulesByCardId> {
  const schedules: SchedulesByCardId = scheduleCaches.get(db) ?? new Map();
  scheduleCaches.set(db, schedules);

  const reviewCounts = await db
    .select({ cardId: reviews.flashcardId, reviewCount: count() })
    .from(reviews)
    .groupBy(reviews.flashcardId);
  const staleCardIds = reviewCounts
    .filter(({ cardId, reviewCount }) => schedules.get(cardId)?.reviewCount !== reviewCount)
    .map(({ cardId }) => cardId);

  for (const { cardId, log } of await readReviewLogs(db, staleCardIds)) {
    schedules.set(cardId, { reviewCount: log.length, dueTimeMs: calculateDueTimeMs(log) });
  }
  return schedules;
}

/** The review sorts last in its card's log, even if the device clock is behind. */
export async function saveReview(
  tx: Database,
  { flashcardId, rating }: { flashcardId: string; rating: FlashcardRating },
): Promise<void> {
  const [latest] = await tx
    .select({ reviewedAt: max(reviews.reviewedAt) })
    .from(reviews)
    .where(eq(reviews.flashcardId, flashcardId));

  await saveRecord(tx, 'flashcardReviews', {
    id: randomUUID(),
    flashcardId,
    lastRating: rating,
    reviewedAt: getNextTimestamp(new Date(), latest?.reviewedAt),
  });
}
