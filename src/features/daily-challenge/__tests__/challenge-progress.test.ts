import { buildAnswer, buildQuestion } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { readChallengeProgress, saveChallenges } from '../db/daily-challenges';

const TODAY = '2027-03-10';
const PAID_SESSION_ID = '20270310-0000-8000-8000-000000000001';

async function createPaidChallenge(answeredIds: string[] = []) {
  const db = await createTestDatabase({
    content: {
      questions: [
        buildQuestion({ id: 'current' }),
        buildQuestion({ id: 'retired', isRetired: true }),
      ],
    },
    records: {
      answers: answeredIds.map((questionId) =>
        buildAnswer({ questionId, sessionId: PAID_SESSION_ID }),
      ),
    },
  });
  await saveChallenges(
    db,
    [{ date: TODAY, hasFullAccess: true, questionIds: ['retired', 'current'] }],
    TODAY,
  );
  return db;
}

it('leaves out a retired question', async () => {
  const db = await createPaidChallenge();

  expect(await readChallengeProgress(db, TODAY, true)).toMatchObject({ questionIds: ['current'] });
});

it('keeps the score when an answered question is retired', async () => {
  const db = await createPaidChallenge(['retired', 'current']);

  expect(await readChallengeProgress(db, TODAY, true)).toMatchObject({
    correctCount: 2,
    isFinished: true,
  });
});

it('does not offer the paid challenge after the plan lapses', async () => {
  const db = await createPaidChallenge();

  expect(await readChallengeProgress(db, TODAY, false)).toBeNull();
});
