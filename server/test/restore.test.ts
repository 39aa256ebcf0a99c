import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, it } from 'vitest';

import { questions } from '../src/db/schema/content.ts';
import { buildQuestionItem, importFiles } from './support/content-factories.ts';
import { buildAnswer } from './support/record-factories.ts';
import { createTestServer, generateEmail } from './support/test-server.ts';

const SCRIPT_PATH = path.resolve(import.meta.dirname, '../sql/after-restore.sql');

const { config, db, signInWithLink } = await createTestServer();

function runPostgresTool(tool: string, args: string[], input?: Buffer): Buffer {
  return execFileSync(tool, [...args, '--dbname', config.databaseUrl], { input });
}

const question = buildQuestionItem({ clinicalData: [{ label: 'pH', value: '7.28' }] });
await importFiles(db, { 'questions/oxygen/devices.yaml': [question] });
const earlierSession = await signInWithLink(generateEmail());
const backup = runPostgresTool('pg_dump', ['--format=custom']);

await earlierSession.client.post('/sync').send({ answers: [buildAnswer()] });
await db.update(questions).set({ stem: 'Edited after the backup' });
const { revision } = (await earlierSession.client.get('/sync')).body;
const { version } = (await earlierSession.client.get('/content')).body;

runPostgresTool('pg_restore', ['--clean', '--single-transaction'], backup);
runPostgresTool('psql', ['--set=ON_ERROR_STOP=1', '--file', SCRIPT_PATH]);
const { client } = await signInWithLink(earlierSession.email);

it('delivers a new record to a phone whose cursor is ahead of the backup', async () => {
  const answer = buildAnswer();

  await client.post('/sync').send({ answers: [answer] });

  expect((await client.get('/sync').query({ since: revision })).body.answers).toEqual([answer]);
});

it('delivers a new edit to a phone whose content version is ahead of the backup', async () => {
  await db.update(questions).set({ stem: 'Edited after the restore' });

  const { body } = await client.get('/content').query({ since: version });

  expect(body.questions).toMatchObject([{ stem: 'Edited after the restore' }]);
});

it('revokes the sessions that the backup holds', async () => {
  expect((await earlierSession.client.get('/profile')).status).toBe(401);
});

it('reports the restore in the profile', async () => {
  expect((await client.get('/profile')).body.restoredAt).toEqual(expect.any(String));
});

it('keeps reporting the restore after a phone pushes its earlier profile', async () => {
  const { body: profile } = await client.get('/profile');

  const { body } = await client
    .put('/profile')
    .send({ ...profile, restoredAt: null, updatedAt: '2027-03-01T15:00:00.000Z' });

  expect(body.restoredAt).toBe(profile.restoredAt);
});
