import { expect, it } from 'vitest';

import { createTestServer } from './support/test-server.ts';

const { createFreeUser } = await createTestServer();

const PROFILE = {
  track: 'canadian',
  examDate: '2027-07-05',
  dailyGoal: 40,
  reminderTime: '07:30',
  streakAlerts: true,
  timezone: 'America/St_Johns',
  onboardedAt: '2027-03-01T15:00:00.000Z',
  updatedAt: '2027-03-01T15:00:00.000Z',
};

it('starts on the combined track with a goal of 20, before onboarding', async () => {
  const { client, email } = await createFreeUser();

  const { body } = await client.get('/profile');

  expect(body).toMatchObject({ email, track: 'usCombined', dailyGoal: 20, onboardedAt: null });
});

it('returns the saved profile', async () => {
  const { client } = await createFreeUser();
  await client.put('/profile').send(PROFILE);

  expect((await client.get('/profile')).body).toMatchObject(PROFILE);
});

it('ignores an edit older than the stored profile', async () => {
  const { client } = await createFreeUser();
  await client.put('/profile').send(PROFILE);

  const { body } = await client
    .put('/profile')
    .send({ ...PROFILE, dailyGoal: 5, updatedAt: '2027-02-01T15:00:00.000Z' });

  expect(body.dailyGoal).toBe(40);
});

it.each([
  ['dailyGoal', 4],
  ['dailyGoal', 201],
  ['examDate', '2027-02-30'],
  ['examDate', '0000-01-01'],
  ['reminderTime', '24:00'],
  ['timezone', 'UTC\0'],
])('refuses %s = %j and names the field', async (field, value) => {
  const { client } = await createFreeUser();

  const response = await client.put('/profile').send({ ...PROFILE, [field]: value });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(field) },
  });
});
