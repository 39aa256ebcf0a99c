import { buildQuestion } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import {
  createPracticeSession,
  readUnfinishedSession,
  savePracticeAnswer,
} from '../db/practice-sessions';

it.each([
  { isFree: false, hasFullAccess: true, expectedTitle: 'Quick 10' },
  { isFree: true, hasFullAccess: false, expectedTitle: 'Quick 10' },
  { isFree: false, hasFullAccess: false, expectedTitle: undefined },
])(
  'offers $expectedTitle when isFree is $isFree and hasFullAccess is $hasFullAccess',
  async ({ isFree, hasFullAccess, expectedTitle }) => {
    const question = buildQuestion({ isFree });
    const db = await createTestDatabase({ content: { questions: [question] } });
    const source = 'quick10';
    const sessionId = await createPracticeSession(db, {
      title: 'Quick 10',
      source,
      questionIds: [question.id],
    });
    await savePracticeAnswer(db, { question, chosenIndex: 0, sessionId, source });

    expect((await readUnfinishedSession(db, hasFullAccess))?.title).toBe(expectedTitle);
  },
);
