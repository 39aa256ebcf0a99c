import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { createLogger } from '../src/lib/logger.ts';
import { createTestServer, PASSWORD } from './support/test-server.ts';

let logOutput = '';
const logger = createLogger('debug', { write: (line) => void (logOutput += line) });
const { db, publicClient, createClient, createFreeUser, requestLinkCode } = await createTestServer({
  logger,
});

beforeEach(() => {
  logOutput = '';
});

it('logs no token, code, password or email through a whole sign-in flow', async () => {
  const { email, accessToken, refreshToken } = await createFreeUser();
  await publicClient.post('/auth/login').send({ email, password: PASSWORD }).expect(200);
  await publicClient.post('/auth/refresh').send({ refreshToken }).expect(200);
  await createClient(accessToken).get('/profile').expect(200);
  const code = await requestLinkCode(email);
  await publicClient.get('/auth/magic').query({ purpose: 'signIn', code }).expect(200);
  const { body: session } = await publicClient.post('/auth/magic/verify').send({ code });
  await createClient(session.accessToken)
    .put('/account/password')
    .send({ password: PASSWORD })
    .expect(204);

  expect(logOutput).toContain('"path":"/auth/magic"');
  for (const secret of [
    email,
    PASSWORD,
    code,
    accessToken,
    refreshToken,
    session.accessToken,
    session.refreshToken,
  ]) {
    expect(logOutput).not.toContain(secret);
  }
});

it('logs no part of a malformed body', async () => {
  await publicClient.post('/auth/login').type('json').send('{"password":hunter22}');

  expect(logOutput).toContain('"statusCode":400');
  expect(logOutput).not.toContain('hunter22');
});

it('logs the cause of a failed query without its parameters', async () => {
  await db.execute(sql`alter table users add constraint failing check (email not like 'fail@%')`);

  await publicClient
    .post('/auth/signup')
    .send({ email: 'fail@example.com', password: PASSWORD })
    .expect(500);

  expect(logOutput).toContain('violates check constraint');
  expect(logOutput).not.toMatch(/\$argon2id|fail@example/);
});
