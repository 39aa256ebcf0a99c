import { buildAnswer, buildQuestion } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { readCandidates } from '../db/question-pool';

const LATER = '2027-03-02T15:00:00.000Z';

it('takes a candidate’s last result by time, not by order of arrival', async () => {
  const db = await createTestDatabase({
    content: { questions: [buildQuestion()] },
    records: { answers: [buildAnswer({ correct: false, answeredAt: LATER }), buildAnswer()] },
  });

  const candidates = await readCandidates(db, { track: 'usCombined', hasFullAccess: true }, {});

  expect(candidates).toMatchObject([{ lastAnsweredAt: LATER, isLastCorrect: false }]);
});
