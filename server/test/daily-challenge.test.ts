import { expect, it, vi } from 'vitest';

import { buildQuestionItem, importFiles } from './support/content-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { db, createFreeUser, createPaidUser } = await createTestServer();
const TODAY_PATH = '/daily?date=2027-03-01';

// February 30 is within the accepted distance of this date, so only the calendar check refuses it.
vi.setSystemTime('2027-03-01T15:00:00Z');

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

  expect(first?.body.questionIds).toHaveLength(5);
  expect(first?.body.questionIds).toEqual(second?.body.questionIds);
});

it.each(['2027-02-30', '2028-03-02', ''])('refuses the date %j', async (date) => {
  const { client } = await createFreeUser();

  expect((await client.get(`/daily?date=${date}`)).status).toBe(400);
});
