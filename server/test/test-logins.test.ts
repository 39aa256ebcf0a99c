import { expect, it } from 'vitest';

import { seedTestLogins } from '../dev/test-logins.ts';
import { buildQuestionItem, importFiles } from './support/content-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { db, publicClient, createClient } = await createTestServer();

await importFiles(db, {
  'questions/oxygen/devices.yaml': Array.from({ length: 600 }, (_, index) =>
    buildQuestionItem({ id: `question-${index}` }),
  ),
});
await seedTestLogins(db, new Date('2027-03-31T09:00'));

async function signIn(email: string) {
  const { body } = await publicClient
    .post('/auth/login')
    .send({ email, password: 'breathe-easy' })
    .expect(200);
  return createClient(body.accessToken);
}

it.each([
  ['free@example.com', false],
  ['paid@example.com', true],
])('gives %s full access: %s', async (email, expected) => {
  const client = await signIn(email);

  expect((await client.get('/entitlement')).body.active).toBe(expected);
});

it('gives the free account no answers', async () => {
  const client = await signIn('free@example.com');

  expect((await client.get('/sync?since=0')).body.answers).toEqual([]);
});

it('gives the paid account an exam date six weeks ahead', async () => {
  const client = await signIn('paid@example.com');

  expect((await client.get('/profile')).body.examDate).toBe('2027-05-12');
});

it('gives the paid account a submitted exam', async () => {
  const client = await signIn('paid@example.com');

  expect((await client.get('/sync?since=0')).body.examSessions).toMatchObject([
    { status: 'submitted', scorePct: 70 },
  ]);
});

it('adds no history on a later start', async () => {
  await seedTestLogins(db, new Date('2027-04-05T09:00'));
  const client = await signIn('paid@example.com');

  expect((await client.get('/sync?since=0')).body.answers).toHaveLength(570);
});
