import { buildAnswer, buildQuestion, LATER_TIMESTAMP } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { readCandidates } from '../db/question-pool';

it('takes a candidate’s last result by time, not by order of arrival', async () => {
  const db = await createTestDatabase({
    content: { questions: [buildQuestion()] },
    records: {
      answers: [buildAnswer({ correct: false, answeredAt: LATER_TIMESTAMP }), buildAnswer()],
    },
  });

  const candidates = await readCandidates(db, { track: 'usCombined', hasFullAccess: true }, {});

  expect(candidates).toMatchObject([{ lastAnsweredAt: LATER_TIMESTAMP, isLastCorrect: false }]);
});
