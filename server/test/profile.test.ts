import { describe, expect, it } from 'vitest';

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

describe('merge', () => {
  const EARLIER = '2027-03-02T15:00:00.000Z';
  const LATER = '2027-03-03T15:00:00.000Z';

  /** Builds the request of a phone that held `PROFILE` and made `changes` at `updatedAt`. */
  function buildEdit(changes: object, updatedAt: string) {
    const { updatedAt: previousUpdatedAt, ...fields } = PROFILE;
    const fieldTimestamps = Object.fromEntries(
      Object.keys(fields).map((field) => [field, field in changes ? updatedAt : previousUpdatedAt]),
    );
    return { ...fields, ...changes, updatedAt, fieldTimestamps };
  }

  /** Sends `PROFILE` and then each edit for a new user, and returns the stored profile. */
  async function sendEdits(...edits: object[]) {
    const { client } = await createFreeUser();
    for (const edit of [PROFILE, ...edits]) await client.put('/profile').send(edit).expect(200);
    return (await client.get('/profile')).body;
  }

  const dateEdit = buildEdit({ examDate: null }, EARLIER);
  const reminderEdit = buildEdit({ reminderTime: '18:30' }, LATER);

  it.each([
    ['earlier', [dateEdit, reminderEdit]],
    ['later', [reminderEdit, dateEdit]],
  ])('keeps edits to two fields when the %s arrives first', async (_description, edits) => {
    expect(await sendEdits(...edits)).toMatchObject({
      examDate: null,
      reminderTime: '18:30',
      updatedAt: LATER,
    });
  });

  it('keeps the later edit of one field when the earlier arrives last', async () => {
    const profile = await sendEdits(reminderEdit, buildEdit({ reminderTime: '06:00' }, EARLIER));

    expect(profile.reminderTime).toBe('18:30');
  });

  it('keeps edits that arrive concurrently', async () => {
    const { client } = await createFreeUser();
    const changes = { track: 'usCombined', examDate: null, dailyGoal: 5, streakAlerts: false };

    await Promise.all(
      Object.entries(changes).map(([field, value]) =>
        client.put('/profile').send(buildEdit({ [field]: value }, LATER)),
      ),
    );

    expect((await client.get('/profile')).body).toMatchObject(changes);
  });

  it('takes every field of a later request that has no fieldTimestamps', async () => {
    const profile = await sendEdits(dateEdit, { ...PROFILE, updatedAt: LATER });

    expect(profile.examDate).toBe('2027-07-05');
  });

  it('takes the edit of a client that sends fieldTimestamps back unchanged', async () => {
    const profile = await sendEdits(dateEdit, { ...dateEdit, dailyGoal: 5, updatedAt: LATER });

    expect(profile.dailyGoal).toBe(5);
  });
});

it.each([
  ['dailyGoal', 4],
  ['dailyGoal', 201],
  ['examDate', '2027-02-30'],
  ['examDate', '0000-01-01'],
  ['reminderTime', '24:00'],
  ['timezone', 'UTC\0'],
  ['fieldTimestamps', { examDate: 'yesterday' }],
  ['fieldTimestamps', { email: '2027-03-01T15:00:00.000Z' }],
])('refuses %s = %j and names the field', async (field, value) => {
  const { client } = await createFreeUser();

  const response = await client.put('/profile').send({ ...PROFILE, [field]: value });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(field) },
  });
});
