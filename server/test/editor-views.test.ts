import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { users } from '../src/db/schema/accounts.ts';
import { questions } from '../src/db/schema/content.ts';
import { questionReports } from '../src/db/schema/records.ts';
import { buildQuestionItem, importFiles } from './support/content-factories.ts';
import { buildAnswer, buildExamSession, buildQuestionReport } from './support/record-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { db, createFreeUser } = await createTestServer();
await importFiles(db, { 'questions/oxygen/devices.yaml': [buildQuestionItem()] });
const [question] = await db.select().from(questions);
const questionVersion = question?.version;
const LATER_TIMESTAMP = '2027-03-02T15:00:00.000Z';

async function pushAsNewUser(batch: object): Promise<void> {
  const { client } = await createFreeUser();
  await client.post('/sync').send(batch).expect(200, { rejected: [] });
}

async function readView(viewName: string) {
  return (await db.execute(sql`select * from ${sql.identifier(viewName)}`)).rows;
}

beforeEach(async () => {
  await db.delete(users);
});

describe('open_reports', () => {
  it('lists a pushed report', async () => {
    await pushAsNewUser({ questionReports: [buildQuestionReport({ questionVersion })] });

    expect(await readView('open_reports')).toMatchObject([
      {
        question_id: 'cannula-flow',
        reason: 'wrongKey',
        comment: 'It should be B.',
        is_edited_since: false,
      },
    ]);
  });

  it('omits a resolved report', async () => {
    await pushAsNewUser({ questionReports: [buildQuestionReport()] });

    await db.update(questionReports).set({ isResolved: true });

    expect(await readView('open_reports')).toEqual([]);
  });

  it.each([
    ['"B" 🫁\nC:\\u0000', '"B" 🫁\nC:\\u0000'],
    ['a\u0000b\ud800', 'a\ufffdb\ufffd'],
  ])('shows the comment %j as %j', async (comment, expectedComment) => {
    await pushAsNewUser({ questionReports: [buildQuestionReport({ comment })] });

    expect(await readView('open_reports')).toMatchObject([{ comment: expectedComment }]);
  });
});

describe('question_statistics', () => {
  const buildChoice = (chosenIndex: number, overrides: object = {}) =>
    buildAnswer({ questionVersion, chosenIndex, ...overrides });

  function buildChangedExamChoice(status: string) {
    const exam = buildExamSession({ status });
    const examFields = { source: 'exam', sessionId: exam.id };
    return {
      examSessions: [exam],
      answers: [
        buildChoice(0, examFields),
        buildChoice(3, { ...examFields, answeredAt: LATER_TIMESTAMP }),
      ],
    };
  }

  it('shows when most students choose another option than the key', async () => {
    for (const chosenIndex of [1, 2, 2])
      await pushAsNewUser({ answers: [buildChoice(chosenIndex)] });

    expect(await readView('question_statistics')).toEqual([
      {
        question_id: 'cannula-flow',
        module_id: 'oxygen',
        attempt_count: 3,
        accuracy_percent: 33,
        correct_index: 1,
        most_chosen_index: 2,
        option_counts: [0, 1, 2, 0],
      },
    ]);
  });

  it('counts only the first attempt of a student', async () => {
    await pushAsNewUser({
      answers: [buildChoice(1, { answeredAt: LATER_TIMESTAMP }), buildChoice(0)],
    });

    expect(await readView('question_statistics')).toMatchObject([{ option_counts: [1, 0, 0, 0] }]);
  });

  it('ignores answers to an earlier version', async () => {
    await pushAsNewUser({
      answers: [
        buildChoice(0, { questionVersion: 0 }),
        buildChoice(1, { answeredAt: LATER_TIMESTAMP }),
      ],
    });

    expect(await readView('question_statistics')).toMatchObject([{ option_counts: [0, 1, 0, 0] }]);
  });

  it('counts the last choice of a finished exam', async () => {
    await pushAsNewUser(buildChangedExamChoice('submitted'));

    expect(await readView('question_statistics')).toMatchObject([{ option_counts: [0, 0, 0, 1] }]);
  });

  it('ignores an exam in progress', async () => {
    await pushAsNewUser(buildChangedExamChoice('inProgress'));

    expect(await readView('question_statistics')).toEqual([]);
  });
});

it('has a comment on every column that editors write', async () => {
  const { rows } = await db.execute(sql`
    select table_name, column_name from information_schema.columns
    where table_name in ('modules', 'questions', 'scenarios', 'flashcards', 'reference_cards', 'entitlements')
      and col_description(table_name::regclass, ordinal_position) is null`);

  expect(rows).toEqual([]);
});
