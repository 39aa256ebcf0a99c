import { buildAnswer, buildQuestion, buildQuestions } from '@test/factories';
import { createTestDatabase, type DatabaseSeed } from '@test/test-database';

import { readGoalProgress } from '../db/goal-progress';
import { calculateDailyTarget } from '../utils/daily-target';

const TODAY = '2027-03-10';

async function readProgress(seed: DatabaseSeed) {
  const db = await createTestDatabase({ content: { questions: buildQuestions(3) }, ...seed });
  return readGoalProgress(db, {
    scope: { track: 'usCombined', hasFullAccess: false },
    plan: { dailyGoal: 20, examDate: null },
    today: TODAY,
  });
}

it.each([
  ['rises to the pace that covers the bank', '2027-03-20', 300, 30],
  ['rounds the pace up', '2027-03-20', 301, 31],
  ['never falls below the goal', '2027-03-20', 50, 20],
  ['is the goal without an exam date', null, 300, 20],
  ['is the goal on the exam date', TODAY, 300, 20],
  ['is the goal after the exam date', '2027-03-09', 300, 20],
])('the target %s', (_name, examDate, unansweredCount, expectedTarget) => {
  expect(calculateDailyTarget({ dailyGoal: 20, examDate }, unansweredCount, TODAY)).toBe(
    expectedTarget,
  );
});

it('counts as unanswered what was unanswered at the start of the day', async () => {
  const answers = [
    buildAnswer({ questionId: 'question-1', localDate: '2027-03-09' }),
    buildAnswer({ questionId: 'question-2', localDate: TODAY }),
  ];

  expect(await readProgress({ records: { answers } })).toMatchObject({ unansweredCount: 2 });
});

it('leaves out questions that are locked, retired or on another track', async () => {
  const questions = [
    buildQuestion(),
    buildQuestion({ id: 'locked', isFree: false }),
    buildQuestion({ id: 'retired', isRetired: true }),
    buildQuestion({ id: 'canadian', tracks: ['canadian'] }),
  ];

  expect(await readProgress({ content: { questions } })).toMatchObject({ unansweredCount: 1 });
});

it('counts a question answered twice today once', async () => {
  const answers = [buildAnswer({ localDate: TODAY }), buildAnswer({ localDate: TODAY })];

  expect(await readProgress({ records: { answers } })).toMatchObject({ answeredCount: 1 });
});
