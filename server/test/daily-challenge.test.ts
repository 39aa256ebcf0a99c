import { expect, it } from 'vitest';

import { buildQuestionItem, importFiles } from './support/content-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { db, createFreeUser, createPaidUser } = await createTestServer();
const TODAY_PATH = `/daily?date=${new Date().toISOString().slice(0, 10)}`;

function buildItems(idPrefix: string, count: number, overrides: object) {
  return Array.from({ length: count }, (_, index) =>
    buildQuestionItem({ id: `${idPrefix}-${index}`, ...overrides }),
  );
}

await importFiles(db, {
  'questions/oxygen/devices.yaml': [
    ...buildItems('free', 5, { isFree: true }),
    ...buildItems('canadian', 20, { isFree: true, tracks: ['canadian'] }),
    ...buildItems('locked', 20, {}),
  ],
});

it('gives a free account five free questions that are on every track', async () => {
  const { client } = await createFreeUser();

  const { body } = await client.get(TODAY_PATH);

  expect(body.questionIds.sort()).toEqual(['free-0', 'free-1', 'free-2', 'free-3', 'free-4']);
});

it('gives two paid accounts the same questions, even on simultaneous first requests', async () => {
  const users = [await createPaidUser(), await createPaidUser()];

  const [first, second] = await Promise.all(
    users.map(({ client }) => client.get(TODAY_PATH).expect(200)),
  );

  expect(first?.body.questionIds).toEqual(second?.body.questionIds);
});

it.each(['2027-02-30', '2999-01-01', ''])('refuses the date %j', async (date) => {
  const { client } = await createFreeUser();

  expect((await client.get(`/daily?date=${date}`)).status).toBe(400);
});
