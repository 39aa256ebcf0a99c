import { createPublicClient } from '@/api/client';
import { applyContentUpdate } from '@/features/content/db/apply-content-update';
import { buildContentUpdate } from '@test/factories';
import { createStubConnection, ErrorResponse, type StubRequest } from '@test/stub-api';
import { createTestDatabase } from '@test/test-database';

import { downloadChallenges } from '../api/download-challenges';
import { readStoredDates } from '../db/daily-challenges';

function serveChallenge({ query }: StubRequest): unknown {
  return { date: query.replace('date=', ''), hasFullAccess: false, questionIds: ['question-1'] };
}

async function seedChallenges(handler = serveChallenge) {
  const db = await createTestDatabase();
  const connection = createStubConnection({ 'GET /daily': handler });
  const api = createPublicClient(connection);
  await downloadChallenges(db, api, '2027-03-10');
  connection.requests.length = 0;
  return { db, api, requests: connection.requests };
}

it('stores today and the next 7 days', async () => {
  const { db } = await seedChallenges();

  const dates = await readStoredDates(db, false);

  expect(dates).toHaveLength(8);
  expect(dates.at(-1)).toBe('2027-03-17');
});

it('requests only the dates that it does not hold', async () => {
  const { db, api, requests } = await seedChallenges();

  await downloadChallenges(db, api, '2027-03-11');

  expect(requests.map(({ query }) => query)).toEqual(['date=2027-03-18']);
});

it('requests every date again after an upgrade', async () => {
  const { db, api, requests } = await seedChallenges();
  await applyContentUpdate(db, buildContentUpdate({ hasFullAccess: true }));

  await downloadChallenges(db, api, '2027-03-10');

  expect(requests).toHaveLength(8);
});

it('deletes the challenges before yesterday', async () => {
  const { db, api } = await seedChallenges();

  await downloadChallenges(db, api, '2027-03-13');

  expect((await readStoredDates(db, false))[0]).toBe('2027-03-12');
});

it('succeeds when the server has no challenge', async () => {
  const { db } = await seedChallenges(() => new ErrorResponse(404, 'not_found'));

  expect(await readStoredDates(db, false)).toEqual([]);
});
