import { expect, it } from 'vitest';

import { buildAnswer, buildQuestionReport } from './support/record-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { createFreeUser } = await createTestServer({}, { DAILY_MEGABYTES_PER_USER: '1' });
const defaultServer = await createTestServer({}, { DAILY_MEGABYTES_PER_USER: undefined });

/** Each report is about 2.2 kB of JSON. */
function buildReportBatch(reportCount: number) {
  const comment = 'x'.repeat(2000);
  return {
    questionReports: Array.from({ length: reportCount }, () => buildQuestionReport({ comment })),
  };
}

async function createExhaustedClient() {
  const { client } = await createFreeUser();
  await client.post('/sync').send(buildReportBatch(500)).expect(200);
  return client;
}

it('refuses a push once the quota is exhausted', async () => {
  const client = await createExhaustedClient();

  expect(await client.post('/sync').send({ answers: [buildAnswer()] })).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { code: 'rate_limited' },
  });
});

it.each([
  ['/sync?since=0', 429],
  ['/content?since=1', 429],
  ['/profile', 200],
])('answers GET %s with %i once the quota is exhausted', async (path, expectedStatus) => {
  const client = await createExhaustedClient();

  expect((await client.get(path)).status).toBe(expectedStatus);
});

it('counts pulled records', async () => {
  const { client } = await createFreeUser();
  await client.post('/sync').send(buildReportBatch(300)).expect(200);
  await client.get('/sync').expect(200);

  expect((await client.get('/sync')).status).toBe(429);
});

it('admits another account', async () => {
  await createExhaustedClient();
  const { client } = await createFreeUser();

  expect((await client.get('/sync')).status).toBe(200);
});

it('admits a first upload of 50,000 answers with the default quota', async () => {
  const { client } = await defaultServer.createFreeUser();

  for (let pushCount = 0; pushCount < 50; pushCount += 1) {
    const answers = Array.from({ length: 1000 }, () => buildAnswer());
    expect((await client.post('/sync').send({ answers })).status).toBe(200);
  }
});
