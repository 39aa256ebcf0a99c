import type { RecordPage } from '@/api/types';
import { buildAnswerBatch } from '@test/answer-history';
import { buildAnswer, buildExamSession } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { readDailyCounts } from '../db/daily-counts';
import { buildAccuracyTrend } from '../utils/accuracy-trend';
import { findWeakestModules } from '../utils/module-accuracy';

const TODAY = '2027-03-30';

async function readTrend(records: Partial<RecordPage>) {
  const db = await createTestDatabase({ records });
  return buildAccuracyTrend(await readDailyCounts(db, TODAY), TODAY);
}

describe('the trend', () => {
  it('has a gap, not 0%, on a day without answers', async () => {
    const trend = await readTrend({
      answers: [
        ...buildAnswerBatch(2, 1, { localDate: '2027-03-28' }),
        buildAnswer({ correct: false, localDate: TODAY }),
      ],
    });

    expect(trend?.points.slice(0, 3)).toEqual([
      { label: 'Mar 28', percent: 50 },
      { label: 'Mar 29', percent: null },
      { label: 'Today', percent: 0 },
    ]);
  });

  it('covers today and the 29 days before', async () => {
    const trend = await readTrend({
      answers: [
        buildAnswer({ correct: false, localDate: '2027-02-28' }),
        buildAnswer({ localDate: '2027-03-01' }),
      ],
    });

    expect(trend?.overallPercent).toBe(100);
    expect(trend?.points).toHaveLength(30);
  });

  it('reveals nothing of an exam in progress', async () => {
    const exam = buildExamSession();
    const answers = [buildAnswer({ source: 'exam', sessionId: exam.id, localDate: TODAY })];

    expect(await readTrend({ examSessions: [exam], answers })).toBeNull();
  });

  it.each([
    [10, 30],
    [9, null],
  ])(
    'with %i answers in the last 7 days has the weekly change %s',
    async (answerCount, expectedChange) => {
      const trend = await readTrend({
        answers: [
          ...buildAnswerBatch(10, 5, { localDate: '2027-03-23' }),
          ...buildAnswerBatch(answerCount, 8, { localDate: '2027-03-24' }),
        ],
      });

      expect(trend?.weeklyChange).toBe(expectedChange);
    },
  );
});

it('finds the three weakest modules among those with 10 answers', () => {
  const modules = [
    { id: 'nine-answers', answerCount: 9, correctCount: 0 },
    { id: '90', answerCount: 10, correctCount: 9 },
    { id: '50', answerCount: 20, correctCount: 10 },
    { id: '70', answerCount: 10, correctCount: 7 },
    { id: '40', answerCount: 10, correctCount: 4 },
  ];

  expect(findWeakestModules(modules).map(({ id }) => id)).toEqual(['40', '50', '70']);
});
