import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { questions } from '../src/db/schema/content.ts';
import { contentUpdateSchema } from '../src/features/content/schemas.ts';
import { buildOptions, buildQuestionItem, importFiles } from './support/content-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { db, createFreeUser, createPaidUser } = await createTestServer();

await importFiles(db, {
  'questions/oxygen/devices.yaml': [
    buildQuestionItem({ id: 'free-question', isFree: true }),
    buildQuestionItem({
      id: 'locked-question',
      stem: `${'x'.repeat(120)}SECRET`,
      clinicalData: [{ label: 'SECRET', value: 'SECRET' }],
      options: buildOptions(['SECRET 1', 'SECRET 2', 'SECRET 3', 'SECRET 4'], 2),
      rationale: 'SECRET',
    }),
  ],
  'flashcards/oxygen.yaml': [{ id: 'flashcard', front: 'SECRET', back: 'SECRET' }],
  'scenarios/asthma.yaml': {
    id: 'asthma',
    title: 'Asthma',
    setting: 'ED',
    outlineCode: 'DCJ.chronicLung',
    caseText: 'SECRET',
    steps: [
      {
        prompt: 'SECRET',
        vitalSigns: { heartRate: 120, bloodPressure: '140/80' },
        options: [2, -1].map((points) => ({ text: 'SECRET', points, feedback: 'SECRET' })),
      },
    ],
  },
  'library/devices.md': '---\ntitle: Devices\ncategory: Oxygen\nsummary: SECRET\n---\nSECRET',
});
const freeUser = await createFreeUser();
const paidUser = await createPaidUser();

async function downloadContent({ client }: typeof freeUser, since = 0) {
  return contentUpdateSchema.parse((await client.get(`/content?since=${since}`)).body);
}

describe('download', () => {
  it('sends a paid account the key of a locked question', async () => {
    const content = await downloadContent(paidUser);

    expect(content.questions).toContainEqual(
      expect.objectContaining({ id: 'locked-question', correctIndex: 2 }),
    );
  });

  it('sends a free account no locked text, straight after a paid download', async () => {
    await downloadContent(paidUser);

    expect((await freeUser.client.get('/content?since=0').expect(200)).text).not.toContain(
      'SECRET',
    );
  });

  it('sends a free account the key of the free question only', async () => {
    const { body } = await freeUser.client.get('/content?since=0');

    expect(body.questions.filter((question: object) => 'correctIndex' in question)).toMatchObject([
      { id: 'free-question' },
    ]);
  });

  it('derives freeQuestionIds from isFree', async () => {
    expect((await downloadContent(freeUser)).modules).toMatchObject([
      { freeQuestionIds: ['free-question'] },
    ]);
  });

  it('sends nothing when the device is current', async () => {
    const { version } = await downloadContent(paidUser);

    expect(await downloadContent(paidUser, version)).toMatchObject({
      version,
      modules: [],
      questions: [],
    });
  });
});

describe('editing by SQL', () => {
  const setRationale = (rationale: string) =>
    db.update(questions).set({ rationale }).where(eq(questions.id, 'free-question'));

  it('sends only the edited question', async () => {
    const { version } = await downloadContent(paidUser);
    await setRationale('First edit');

    expect((await downloadContent(paidUser, version)).questions).toMatchObject([
      { rationale: 'First edit' },
    ]);
  });

  it('replaces the cached full download', async () => {
    await downloadContent(paidUser);
    await setRationale('Second edit');

    expect(JSON.stringify(await downloadContent(paidUser))).toContain('Second edit');
  });

  it.each([
    ['rationale', false],
    ['stem', true],
    ['options[1]', true],
  ])('on an edit to %s, advances promptVersion: %s', async (column, expected) => {
    const { rows } = await db.execute(
      `update questions set ${column} = 'Reworded' where is_free returning prompt_version = version as advanced`,
    );

    expect(rows).toEqual([{ advanced: expected }]);
  });

  it('keeps the version of a row that is saved unchanged', async () => {
    const { version } = await downloadContent(paidUser);
    await db.execute(sql`update questions set stem = stem`);

    expect((await downloadContent(paidUser, version)).questions).toEqual([]);
  });

  it.each([
    ['update questions set correct_index = 4', 'correct_index_counts_from_0'],
    [`update questions set options[1] = ' '`, 'none_is_blank'],
    [
      `update questions set clinical_data = '[{"label": "pH", "value": 7.4}]'`,
      'clinical_data_is_a_list',
    ],
    [`update questions set tracks = '{}'`, 'at_least_one_track'],
    [
      `update scenarios set steps = jsonb_set(steps, '{0,options,0,points}', '3')`,
      'steps_have_a_prompt',
    ],
    [`update scenarios set steps = steps #- '{0,options,1,points}'`, 'steps_have_a_prompt'],
    [`update flashcards set id = 'renamed'`, 'cannot change'],
    ['delete from questions', 'Set is_retired'],
    ['truncate flashcards', 'Set is_retired'],
  ])('refuses: %s', async (statement, expectedMessage) => {
    await expect(db.execute(statement)).rejects.toMatchObject({
      cause: { message: expect.stringContaining(expectedMessage) },
    });
  });
});
