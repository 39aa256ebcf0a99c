import type { RecordPage } from '@/api/types';
import type { SqliteDriver } from '@/db/connection';
import { syncQueue } from '@/db/schema/device-state';
import { milestones, streaks } from '@/db/schema/records';
import { mergeServerRecords, saveRecord } from '@/db/synced-records';
import { loadEntitlementStore } from '@/features/billing/db/entitlement-cache';
import { buildAnswerBatch, buildDailyAnswers } from '@test/answer-history';
import { buildAnswer, buildExamSession } from '@test/factories';
import { createMemorySqliteDriver } from '@test/memory-sqlite-driver';
import { createTestDatabase } from '@test/test-database';

import { createProgressTracker } from '../db/progress-tracker';

const RUNNING_EXAM = buildExamSession();
const EXAM_ANSWER = {
  source: 'exam',
  sessionId: RUNNING_EXAM.id,
  localDate: '2027-03-10',
} as const;

function createRecordingDriver(statements: string[]): SqliteDriver {
  const driver = createMemorySqliteDriver();
  return {
    ...driver,
    async openConnection(fileName) {
      const connection = await driver.openConnection(fileName);
      return {
        ...connection,
        execute(sql, parameters) {
          statements.push(sql);
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}

/** Runs a tracker once on `records`, on March 10. */
async function trackRecords(records: Partial<RecordPage>) {
  jest.useFakeTimers({ now: new Date('2027-03-10T09:00') });
  const statements: string[] = [];
  const db = await createTestDatabase({ records }, createRecordingDriver(statements));
  const entitlementStore = await loadEntitlementStore(db);
  const tracker = await createProgressTracker({ db, entitlementStore }, jest.fn());
  await tracker.updateAfterSync();

  return {
    db,
    updateProgress: tracker.updateAfterSync,
    readEarnedCodes: async () => (await db.select().from(milestones)).map(({ code }) => code),
    countStatisticsScans: () => statements.filter((sql) => sql.includes('question_stats')).length,
  };
}

describe('the Streak record', () => {
  it('is not written without answers', async () => {
    const { db } = await trackRecords({});

    expect(await db.$count(syncQueue)).toBe(0);
  });

  it('counts an answer in an unfinished exam', async () => {
    const { db } = await trackRecords({
      examSessions: [RUNNING_EXAM],
      answers: [buildAnswer(EXAM_ANSWER)],
    });

    expect(await db.select().from(streaks)).toMatchObject([
      { current: 1, lastActiveDate: '2027-03-10' },
    ]);
  });

  it('joins two streaks when a late upload fills the gap', async () => {
    const answers = [...buildDailyAnswers('2027-03-06', 2), ...buildDailyAnswers('2027-03-09', 2)];
    const { db, updateProgress } = await trackRecords({ answers });

    await mergeServerRecords(db, 'answers', [buildAnswer({ localDate: '2027-03-08' })]);
    await updateProgress();

    expect(await db.select().from(streaks)).toMatchObject([{ current: 5, longest: 5 }]);
  });

  it('is not queued again while it is unchanged', async () => {
    const { db, updateProgress } = await trackRecords({
      answers: buildDailyAnswers('2027-03-04', 7),
    });
    await db.delete(syncQueue);

    await mergeServerRecords(db, 'answers', [buildAnswer({ localDate: '2027-03-10' })]);
    await updateProgress();

    expect(await db.$count(syncQueue)).toBe(0);
  });
});

describe('milestones', () => {
  it.each<[string, string[], Partial<RecordPage>]>([
    ['99 answers', [], { answers: buildAnswerBatch(99, 0) }],
    ['100 answers', ['answers-100'], { answers: buildAnswerBatch(100, 0) }],
    ['500 answers', ['answers-100', 'answers-500'], { answers: buildAnswerBatch(500, 0) }],
    [
      '1,000 answers',
      ['answers-100', 'answers-500', 'answers-1000'],
      { answers: buildAnswerBatch(1000, 0) },
    ],
    ['6 days', [], { answers: buildDailyAnswers('2027-01-01', 6) }],
    ['7 days', ['streak-7'], { answers: buildDailyAnswers('2027-01-01', 7) }],
    [
      '30 days, all correct',
      ['streak-7', 'streak-30', 'module-80'],
      { answers: buildDailyAnswers('2027-01-01', 30) },
    ],
    ['9 of 9 in a module', [], { answers: buildAnswerBatch(9, 9) }],
    ['7 of 10 in a module', [], { answers: buildAnswerBatch(10, 7) }],
    ['8 of 10 in a module', ['module-80'], { answers: buildAnswerBatch(10, 8) }],
    [
      'a submitted exam',
      ['first-exam'],
      { examSessions: [buildExamSession({ status: 'submitted' })] },
    ],
    [
      'an expired exam',
      ['first-exam'],
      { examSessions: [buildExamSession({ status: 'expired' })] },
    ],
    ['an abandoned exam', [], { examSessions: [buildExamSession({ status: 'abandoned' })] }],
    [
      '100 answers in an exam in progress',
      [],
      { examSessions: [RUNNING_EXAM], answers: buildAnswerBatch(100, 100, EXAM_ANSWER) },
    ],
  ])('for %s are %j', async (_name, expectedCodes, records) => {
    const { readEarnedCodes } = await trackRecords(records);

    expect(await readEarnedCodes()).toEqual(expectedCodes);
  });

  it('are kept when accuracy falls', async () => {
    const { db, updateProgress, readEarnedCodes } = await trackRecords({
      answers: buildAnswerBatch(10, 8),
    });

    await mergeServerRecords(db, 'answers', buildAnswerBatch(10, 0));
    await updateProgress();

    expect(await readEarnedCodes()).toEqual(['module-80']);
  });

  it('are not recomputed after an exam choice or a flashcard rating', async () => {
    const { db, updateProgress, countStatisticsScans } = await trackRecords({
      examSessions: [RUNNING_EXAM],
      answers: [buildAnswer(EXAM_ANSWER)],
    });

    await saveRecord(db, 'answers', buildAnswer(EXAM_ANSWER));
    await saveRecord(db, 'flashcardReviews', {
      id: 'review-1',
      flashcardId: 'card-1',
      lastRating: 'knew',
      reviewedAt: new Date().toISOString(),
    });
    await updateProgress();

    expect(countStatisticsScans()).toBe(1);
  });

  it('are recomputed when an exam ends without answers', async () => {
    const { db, updateProgress, readEarnedCodes } = await trackRecords({
      examSessions: [RUNNING_EXAM],
    });

    await saveRecord(db, 'examSessions', { ...RUNNING_EXAM, status: 'expired' });
    await updateProgress();

    expect(await readEarnedCodes()).toEqual(['first-exam']);
  });
});
