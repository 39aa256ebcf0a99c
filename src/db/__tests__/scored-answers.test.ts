import type { RecordPage } from '@/api/types';
import { buildAnswer, buildExamSession } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { questionStats } from '../scored-answers';

const LATER = '2027-03-02T15:00:00.000Z';

async function readStats(records: Partial<RecordPage>) {
  const db = await createTestDatabase({ records });
  return db.select().from(questionStats);
}

it('counts every practice answer', async () => {
  const stats = await readStats({ answers: [buildAnswer({ correct: false }), buildAnswer()] });

  expect(stats).toMatchObject([{ answerCount: 2, correctCount: 1 }]);
});

it('takes the last result by time, not by order of arrival', async () => {
  const stats = await readStats({
    answers: [buildAnswer({ correct: false, answeredAt: LATER }), buildAnswer()],
  });

  expect(stats).toMatchObject([{ isLastCorrect: false }]);
});

it('does not score an answer in an exam in progress', async () => {
  const exam = buildExamSession({ status: 'inProgress' });

  const stats = await readStats({
    examSessions: [exam],
    answers: [buildAnswer({ source: 'exam', sessionId: exam.id })],
  });

  expect(stats).toEqual([]);
});

it('scores only the final choice in a finished exam', async () => {
  const exam = buildExamSession({ status: 'submitted' });
  const answers = [
    buildAnswer({ source: 'exam', sessionId: exam.id }),
    buildAnswer({ source: 'exam', sessionId: exam.id, correct: false, answeredAt: LATER }),
  ];

  expect(await readStats({ examSessions: [exam], answers })).toMatchObject([
    { answerCount: 1, correctCount: 0 },
  ]);
});
