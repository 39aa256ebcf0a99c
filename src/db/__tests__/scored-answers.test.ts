import type { RecordPage } from '@/api/types';
import { buildAnswer, buildExamSession } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { answers } from '../schema/records';
import { isScoredAnswer } from '../scored-answers';

const LATER = '2027-03-02T15:00:00.000Z';

async function readScoredResults(records: Partial<RecordPage>): Promise<boolean[]> {
  const db = await createTestDatabase({ records });
  const rows = await db.select().from(answers).where(isScoredAnswer).orderBy(answers.answeredAt);
  return rows.map(({ correct }) => correct);
}

it('scores every practice answer', async () => {
  const results = await readScoredResults({
    answers: [buildAnswer({ correct: false }), buildAnswer({ answeredAt: LATER })],
  });

  expect(results).toEqual([false, true]);
});

it('does not score an answer in an exam in progress', async () => {
  const exam = buildExamSession({ status: 'inProgress' });

  const results = await readScoredResults({
    examSessions: [exam],
    answers: [buildAnswer({ source: 'exam', sessionId: exam.id })],
  });

  expect(results).toEqual([]);
});

it('scores only the final choice in a finished exam', async () => {
  const exam = buildExamSession({ status: 'submitted' });

  const results = await readScoredResults({
    examSessions: [exam],
    answers: [
      buildAnswer({ source: 'exam', sessionId: exam.id }),
      buildAnswer({ source: 'exam', sessionId: exam.id, correct: false, answeredAt: LATER }),
    ],
  });

  expect(results).toEqual([false]);
});
