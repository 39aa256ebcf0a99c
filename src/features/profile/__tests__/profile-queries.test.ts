import { createTestDatabase } from '@test/test-database';

import { readProfile, updateProfile } from '../db/profile-queries';

it('dates an edit after the version that it replaces, even if the clock is behind', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T00:00:00Z') });
  const db = await createTestDatabase({ profile: { updatedAt: '2027-03-11T00:00:00.000Z' } });

  await updateProfile(db, { dailyGoal: 30 });

  expect((await readProfile(db))?.updatedAt).toBe('2027-03-11T00:00:00.001Z');
});
