import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { stringify } from 'yaml';

import { questions } from '../src/db/schema/content.ts';
import { buildOptions, buildQuestionItem, importFiles } from './support/content-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { db } = await createTestServer();
const FILE_PATH = 'questions/oxygen/devices.yaml';

// Content rows cannot be deleted, so each test works on a question of its own.
let id: string;
beforeEach(() => {
  id = randomUUID();
});

const importQuestion = (overrides: object = {}) =>
  importFiles(db, { [FILE_PATH]: [buildQuestionItem({ id, ...overrides })] });
const editQuestion = (values: Partial<typeof questions.$inferInsert>) =>
  db.update(questions).set(values).where(eq(questions.id, id));

async function readQuestion() {
  const [question] = await db.select().from(questions).where(eq(questions.id, id));
  return question;
}

describe('first import', () => {
  it('splits options into texts, a key and explanations', async () => {
    await importQuestion();

    expect(await readQuestion()).toMatchObject({
      options: ['1 L/min', '2 L/min', '4 L/min', '6 L/min'],
      correctIndex: 1,
      optionExplanations: ['Explanation 0', 'Explanation 1', 'Explanation 2', 'Explanation 3'],
    });
  });

  it('joins the lines of a paragraph', async () => {
    await importQuestion({ stem: 'A patient\nis dyspneic.\n\nWhat next?\n' });

    expect((await readQuestion())?.stem).toBe('A patient is dyspneic.\n\nWhat next?');
  });

  it('reads a file with a byte order mark and Windows line endings', async () => {
    const text = stringify([buildQuestionItem({ id, stem: 'Case.\n\nQuestion?' })]);

    await importFiles(db, { [FILE_PATH]: `\uFEFF${text.replaceAll('\n', '\r\n')}` });

    expect((await readQuestion())?.stem).toBe('Case.\n\nQuestion?');
  });

  it.each([
    ['difficulty', { difficulty: 'hard' }],
    ['options', { options: buildOptions(['a', 'b', 'c', 'd'], -1) }],
    ['outlineCode', { outlineCode: 'II.A' }],
    ['referenceCardId', { referenceCardId: 'missing-card' }],
    ['figure.file', { figure: { file: 'missing.svg', altText: 'A curve' } }],
  ])('names the file, the item and the invalid field %s', async (field, overrides) => {
    await expect(importQuestion(overrides)).rejects.toThrow(`${FILE_PATH}: ${id}: ${field}: `);
  });

  it('refuses a repeated id', async () => {
    const item = buildQuestionItem({ id });

    await expect(importFiles(db, { [FILE_PATH]: [item, item] })).rejects.toThrow(
      'id: also used in',
    );
  });

  it('refuses a file that it would otherwise ignore', async () => {
    await expect(importFiles(db, { 'questions/devices.yml': [] })).rejects.toThrow(
      'questions/devices.yml',
    );
  });

  it('imports nothing when another file has a syntax error', async () => {
    const files = {
      [FILE_PATH]: [buildQuestionItem({ id })],
      'flashcards/oxygen.yaml': '- { id: [',
    };

    await expect(importFiles(db, files)).rejects.toThrow('flashcards/oxygen.yaml');

    expect(await readQuestion()).toBeUndefined();
  });
});

describe('later import', () => {
  beforeEach(async () => {
    await importQuestion();
  });

  it('keeps the version of an unchanged item', async () => {
    const previousVersion = (await readQuestion())?.version;
    await importQuestion();

    expect((await readQuestion())?.version).toBe(previousVersion);
  });

  it('updates an item whose file changed', async () => {
    await importQuestion({ rationale: 'From the file' });

    expect((await readQuestion())?.rationale).toBe('From the file');
  });

  it('keeps an editor’s change when the file changed too', async () => {
    await editQuestion({ rationale: 'From the editor' });
    await importQuestion({ rationale: 'From the file' });

    expect((await readQuestion())?.rationale).toBe('From the editor');
  });

  it('lists a changed item that an editor retired as a conflict', async () => {
    await editQuestion({ isRetired: true });

    const { conflicts } = await importQuestion({ rationale: 'From the file' });

    expect(conflicts).toContain(`questions/${id}`);
  });

  it('retires an item that was removed from the files', async () => {
    await importFiles(db, {});

    expect((await readQuestion())?.isRetired).toBe(true);
  });
});
