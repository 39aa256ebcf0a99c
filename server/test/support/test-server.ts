import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll } from 'vitest';

import { createScratchDatabase, dropDatabase } from '../../dev/database-admin.ts';
import { DEV_ENVIRONMENT } from '../../dev/dev-environment.ts';
import { fakeReceiptVerifier } from '../../dev/fake-receipt-verifier.ts';
import { createApp } from '../../src/app.ts';
import { parseConfig } from '../../src/config.ts';
import { connectDatabase, migrateDatabase } from '../../src/db/connection.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { sessionSchema } from '../../src/features/auth/schemas.ts';
import { magicLinkSessionSchema } from '../../src/features/magic-link/schemas.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { createSmtpMailer } from '../../src/lib/mailer.ts';
import { startTestInbox } from './test-inbox.ts';

export const PASSWORD = 'correct horse battery';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Builds the app on a scratch database that is dropped after the calling test file. */
export async function createTestServer(
  overrides: Partial<Dependencies> = {},
  environment: Record<string, string | undefined> = {},
) {
  const databaseUrl = await createScratchDatabase();
  const inbox = await startTestInbox();
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: 'https://api.eupnea.test',
    ...environment,
  });
  const logger = createLogger('silent');

  const db = connectDatabase(databaseUrl, logger);
  afterAll(async () => {
    await db.$client.end();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(db);

  const mailer = createSmtpMailer(config);
  const dependencies = {
    config,
    db,
    logger,
    mailer,
    receiptVerifier: fakeReceiptVerifier,
    ...overrides,
  };
  const app = createApp(dependencies);
  const publicClient = supertest.agent(app);

  function createClient(accessToken: string) {
    return supertest.agent(app).auth(accessToken, { type: 'bearer' });
  }

  async function createFreeUser(email = generateEmail()) {
    const response = await supertest(app).post('/auth/signup').send({ email, password: PASSWORD });
    const session = sessionSchema.parse(response.body);
    return { ...session, email, client: createClient(session.accessToken) };
  }

  async function createPaidUser() {
    const user = await createFreeUser();
    await user.client.post('/entitlement').send({ receipt: 'fake:annual' }).expect(200);
    return user;
  }

  /** Requests a magic link, and returns the code from the mail that arrives. */
  async function requestLinkCode(email: string): Promise<string> {
    await supertest(app).post('/auth/magic/request').send({ email }).expect(204);
    return inbox.getLatestLink(email).searchParams.get('code') ?? '';
  }

  async function signInWithLink(email: string) {
    const code = await requestLinkCode(email);
    const response = await supertest(app).post('/auth/magic/verify').send({ code });
    const session = magicLinkSessionSchema.parse(response.body);
    return { ...session, email, client: createClient(session.accessToken) };
  }

  return {
    ...dependencies,
    app,
    inbox,
    publicClient,
    createClient,
    createFreeUser,
    createPaidUser,
    requestLinkCode,
    signInWithLink,
  };
}
