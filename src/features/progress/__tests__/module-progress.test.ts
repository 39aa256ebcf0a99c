import { buildAnswer, buildQuestion } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { readModuleProgress } from '../db/module-progress';

it.each([
  ['retired', { isRetired: true }],
  ['locked', { isFree: false }],
])(
  'counts an answer to a %s question toward accuracy, but not as an open question answered',
  async (_name, overrides) => {
    const db = await createTestDatabase({
      content: { questions: [buildQuestion(overrides), buildQuestion({ id: 'unanswered' })] },
      records: { answers: [buildAnswer()] },
    });

    const progress = await readModuleProgress(db, { track: 'usCombined', hasFullAccess: false });

    expect(progress).toMatchObject([{ correctCount: 1, openCount: 1, answeredCount: 0 }]);
  },
);
