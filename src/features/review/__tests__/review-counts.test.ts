import { buildAnswer, buildExamSession, buildQuestion, LATER_TIMESTAMP } from '@test/factories';
import { createTestDatabase, type DatabaseSeed } from '@test/test-database';

import { readReviewCounts } from '../db/review-queries';

async function countMissed(seed: DatabaseSeed): Promise<number> {
  const db = await createTestDatabase(seed);
  return (await readReviewCounts(db, { track: 'usCombined', hasFullAccess: false })).missedCount;
}

it('counts a question whose latest answer is wrong', async () => {
  const answers = [buildAnswer(), buildAnswer({ correct: false, answeredAt: LATER_TIMESTAMP })];

  expect(await countMissed({ records: { answers } })).toBe(1);
});

it('stops counting a question after a correct answer', async () => {
  const answers = [buildAnswer({ correct: false }), buildAnswer({ answeredAt: LATER_TIMESTAMP })];

  expect(await countMissed({ records: { answers } })).toBe(0);
});

it.each([
  ['inProgress', 0],
  ['submitted', 1],
] as const)('counts a wrong answer in an exam with status %s as %i', async (status, expected) => {
  const exam = buildExamSession({ status });
  const answers = [buildAnswer({ correct: false, source: 'exam', sessionId: exam.id })];

  expect(await countMissed({ records: { answers, examSessions: [exam] } })).toBe(expected);
});

it.each([
  ['is retired', buildQuestion({ isRetired: true })],
  ['is on another track', buildQuestion({ tracks: ['canadian'] })],
])('excludes a question that %s', async (_name, question) => {
  const records = { answers: [buildAnswer({ correct: false })] };

  expect(await countMissed({ content: { questions: [question] }, records })).toBe(0);
});
