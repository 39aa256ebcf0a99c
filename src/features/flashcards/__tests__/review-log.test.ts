import type { Database } from '@/db/connection';
import { mergeServerRecords } from '@/db/synced-records';
import { createTestDatabase } from '@test/test-database';

import { buildReview } from './factories';
import { readSchedules, saveReview } from '../db/review-log';

async function readDueAt(db: Database): Promise<string> {
  const schedule = (await readSchedules(db)).get('card-1');
  return new Date(schedule?.dueTimeMs ?? 0).toISOString();
}

describe('review log', () => {
  it('replays a cached card when an earlier review arrives late', async () => {
    const flashcardReviews = [buildReview({ reviewedAt: '2027-03-03T15:00:00.000Z' })];
    const db = await createTestDatabase({ records: { flashcardReviews } });
    expect(await readDueAt(db)).toBe('2027-03-05T15:00:00.000Z');

    await mergeServerRecords(db, 'flashcardReviews', [buildReview()]);

    expect(await readDueAt(db)).toBe('2027-03-14T15:00:00.000Z');
  });

  it('gives one schedule for reviews with equal timestamps, in either arrival order', async () => {
    const reviews = [buildReview({ id: 'a', lastRating: 'again' }), buildReview({ id: 'b' })];

    for (const flashcardReviews of [reviews, [...reviews].reverse()]) {
      const db = await createTestDatabase({ records: { flashcardReviews } });
      expect(await readDueAt(db)).toBe('2027-03-02T15:00:00.000Z');
    }
  });

  it('does not share cached schedules between accounts', async () => {
    await readSchedules(
      await createTestDatabase({ records: { flashcardReviews: [buildReview()] } }),
    );

    expect((await readSchedules(await createTestDatabase())).size).toBe(0);
  });

  it('orders a new review last when the device clock is behind', async () => {
    jest.useFakeTimers({ now: new Date('2027-03-10T00:00:00Z') });
    const flashcardReviews = [buildReview({ reviewedAt: '2027-03-11T00:00:00.000Z' })];
    const db = await createTestDatabase({ records: { flashcardReviews } });

    await saveReview(db, { flashcardId: 'card-1', rating: 'again' });

    expect(await readDueAt(db)).toBe('2027-03-11T00:00:00.001Z');
  });
});
