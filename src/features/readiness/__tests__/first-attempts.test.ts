import { buildAnswer, buildExamSession, buildQuestion, LATER_TIMESTAMP } from '@test/factories';
import { createTestDatabase, type DatabaseSeed } from '@test/test-database';

import { readQuestionGroups } from '../db/first-attempts';

async function readFirstResults(seed: DatabaseSeed) {
  const db = await createTestDatabase(seed);
  const groups = await readQuestionGroups(db, { track: 'usCombined', hasFullAccess: true });
  return groups.map(({ firstResult }) => firstResult);
}

it('counts the earliest answer, in whichever order the answers arrive', async () => {
  const answers = [buildAnswer({ answeredAt: LATER_TIMESTAMP }), buildAnswer({ correct: false })];

  expect(await readFirstResults({ records: { answers } })).toEqual(['incorrect']);
});

it('does not count an answer in an exam in progress', async () => {
  const exam = buildExamSession();
  const answers = [buildAnswer({ source: 'exam', sessionId: exam.id })];

  expect(await readFirstResults({ records: { answers, examSessions: [exam] } })).toEqual([
    'unseen',
  ]);
});

it('counts the final choice in a finished exam', async () => {
  const exam = buildExamSession({ status: 'submitted' });
  const answers = [
    buildAnswer({ source: 'exam', sessionId: exam.id, correct: false }),
    buildAnswer({ source: 'exam', sessionId: exam.id, answeredAt: LATER_TIMESTAMP }),
  ];

  expect(await readFirstResults({ records: { answers, examSessions: [exam] } })).toEqual([
    'correct',
  ]);
});

it('omits retired questions and those of other tracks', async () => {
  const questions = [
    buildQuestion({ id: 'retired', isRetired: true }),
    buildQuestion({ id: 'canadian', tracks: ['canadian'] }),
  ];
  const answers = questions.map(({ id }) => buildAnswer({ questionId: id }));

  expect(await readFirstResults({ content: { questions }, records: { answers } })).toEqual([]);
});
