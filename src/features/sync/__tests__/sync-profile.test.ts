import { createPublicClient } from '@/api/client';
import { profiles } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import { buildAnswer, buildProfile } from '@test/factories';
import { createStubConnection } from '@test/stub-api';
import { createTestDatabase } from '@test/test-database';

import { syncProfile } from '../api/sync-profile';
import { countQueueEntries } from '../db/sync-queue';

const EARLIER = '2027-03-02T15:00:00.000Z';
const LATER = '2027-03-03T15:00:00.000Z';

it('stores the fields that the server merged into a pushed profile', async () => {
  const db = await createTestDatabase();
  const edit = buildProfile({ dailyGoal: 45, updatedAt: LATER });
  await saveRecord(db, 'profile', edit);
  const connection = createStubConnection({
    'PUT /profile': () => ({ ...edit, examDate: '2027-06-15' }),
  });

  await syncProfile(db, createPublicClient(connection));

  expect(await db.select().from(profiles)).toMatchObject([
    { dailyGoal: 45, examDate: '2027-06-15' },
  ]);
});

it('pushes an edit that was made while a newer profile was in transit', async () => {
  const db = await createTestDatabase();
  const connection = createStubConnection({
    async 'GET /profile'() {
      await saveRecord(db, 'profile', buildProfile({ dailyGoal: 45, updatedAt: EARLIER }));
      return buildProfile({ updatedAt: LATER });
    },
    'PUT /profile': ({ body }) => body,
  });

  await syncProfile(db, createPublicClient(connection));

  expect(connection.requests.at(-1)).toMatchObject({
    route: 'PUT /profile',
    body: { dailyGoal: 45 },
  });
});

it.each([
  ['a first restore', null, 1],
  ['a later restore', EARLIER, 1],
  ['a restore that it has already seen', LATER, 0],
])(
  'queues a confirmed answer once for each restore: %s',
  async (_name, restoredAt, expectedCount) => {
    const db = await createTestDatabase({
      profile: { restoredAt },
      records: { answers: [buildAnswer()] },
    });
    const getServerProfile = () => buildProfile({ restoredAt: LATER });
    const connection = createStubConnection({
      'GET /profile': getServerProfile,
      'PUT /profile': getServerProfile,
    });

    await syncProfile(db, createPublicClient(connection));

    expect((await countQueueEntries(db)).answerCount).toBe(expectedCount);
  },
);
