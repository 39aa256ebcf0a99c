import { buildAnswer, buildQuestion } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { readModuleProgress } from '../db/module-progress';

describe.each([
  ['retired', { isRetired: true }],
  ['locked', { isFree: false }],
])('an answer to a %s question', (_name, overrides) => {
  async function readProgress() {
    const db = await createTestDatabase({
      content: { questions: [buildQuestion(overrides), buildQuestion({ id: 'unanswered' })] },
      records: { answers: [buildAnswer()] },
    });
    return readModuleProgress(db, { track: 'usCombined', hasFullAccess: false });
  }

  it('counts toward accuracy', async () => {
    expect(await readProgress()).toMatchObject([{ correctCount: 1 }]);
  });

  it('does not count as an open question answered', async () => {
    expect(await readProgress()).toMatchObject([{ openCount: 1, answeredCount: 0 }]);
  });
});
