import { sql } from 'drizzle-orm';

import { createPublicClient } from '@/api/client';
import { flashcards, questionBodies, questions, questionTexts } from '@/db/schema/content';
import { buildContentUpdate, buildQuestion, buildQuestionPreview } from '@test/factories';
import { createStubConnection } from '@test/stub-api';
import { createTestDatabase } from '@test/test-database';

import { downloadContent } from '../api/download-content';
import { applyContentUpdate } from '../db/apply-content-update';

it.each([
  ['stays free', false, false, ['since=5']],
  ['stays paid', true, true, ['since=5']],
  ['gains access', false, true, ['since=5', 'since=0']],
])(
  'downloads from version 0 only on gaining access: an account that %s',
  async (_name, hadAccess, hasAccess, expectedQueries) => {
    const db = await createTestDatabase({ content: { version: 5, hasFullAccess: hadAccess } });
    const connection = createStubConnection({
      'GET /content': () => buildContentUpdate({ hasFullAccess: hasAccess }),
    });

    await downloadContent(db, createPublicClient(connection));

    expect(connection.requests.map(({ query }) => query)).toEqual(expectedQueries);
  },
);

it('applies nothing when part of an update fails', async () => {
  const db = await createTestDatabase({
    content: { questions: [buildQuestion({ rationale: 'Old' })] },
  });
  await db.run(sql`drop table content_cursors`);

  await expect(
    applyContentUpdate(
      db,
      buildContentUpdate({ questions: [buildQuestion({ rationale: 'New' })] }),
    ),
  ).rejects.toThrow();

  expect(await db.select().from(questionBodies)).toMatchObject([{ rationale: 'Old' }]);
});

describe('a preview of a downloaded item', () => {
  const flashcard = { id: 'apgar', moduleId: 'ventilation', version: 1, isRetired: false };

  async function createLapsedDatabase() {
    const db = await createTestDatabase({
      content: {
        questions: [buildQuestion({ stem: 'The whole stem' })],
        flashcards: [{ ...flashcard, isLocked: false, front: 'Front', back: 'Back' }],
      },
    });
    await applyContentUpdate(
      db,
      buildContentUpdate({
        questions: [buildQuestionPreview({ stem: 'The wh', isRetired: true })],
        flashcards: [{ ...flashcard, isLocked: true }],
      }),
    );
    return db;
  }

  it('keeps the whole stem', async () => {
    const db = await createLapsedDatabase();

    expect(await db.select().from(questionTexts)).toMatchObject([{ stem: 'The whole stem' }]);
  });

  it('keeps a flashcard’s text', async () => {
    const db = await createLapsedDatabase();

    expect(await db.select().from(flashcards)).toMatchObject([{ back: 'Back' }]);
  });

  it('updates the tags', async () => {
    const db = await createLapsedDatabase();

    expect(await db.select().from(questions)).toMatchObject([{ isFree: false, isRetired: true }]);
  });
});
