import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { userInfo } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database-admin.ts';
import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { connectDatabase, migrateDatabase } from '../src/db/connection.ts';
import { authSessions, magicLinks, refreshTokens } from '../src/db/schema/accounts.ts';
import { rateLimits } from '../src/db/schema/rate-limits.ts';
import { deleteExpiredRows } from '../src/features/maintenance/expired-rows.ts';
import { importFiles } from './support/content-factories.ts';
import { createTestServer, generateEmail } from './support/test-server.ts';

const server = await createTestServer();
const { config, db, logger, publicClient, createFreeUser, requestLinkCode } = server;

const REQUIRED_SETTINGS = {
  DATABASE_URL: config.databaseUrl,
  ACCESS_TOKEN_SECRET: config.accessTokenSecret,
  PUBLIC_URL: config.publicUrl,
  SMTP_URL: config.smtpUrl,
  MAIL_FROM: config.mailFrom,
};

function buildProcessOptions(settings: Record<string, string>) {
  return {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: { PGUSER: userInfo().username, ...process.env, ...settings },
  };
}

describe('production entry', () => {
  it.each(Object.keys(REQUIRED_SETTINGS))('refuses a configuration without %s', (name) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: undefined })).toThrow(name);
  });

  it('finishes a request in progress after SIGTERM, then exits with code 0', async () => {
    const options = buildProcessOptions({ ...REQUIRED_SETTINGS, PORT: '0', LOG_LEVEL: 'info' });
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], options);
    onTestFinished(() => void child.kill('SIGKILL'));
    const exit = once(child, 'exit');
    const logLines = createInterface(child.stdout);
    const { port } = JSON.parse((await once(logLines, 'line'))[0]);
    const pendingRequest = request(`http://127.0.0.1:${port}/auth/logout`, {
      method: 'POST',
      agent: false,
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');

    child.kill('SIGTERM');
    await once(logLines, 'line');
    const [response] = await once(pendingRequest.end('{"refreshToken":"unknown"}'), 'response');

    expect(response.statusCode).toBe(204);
    expect(await exit).toEqual([0, null]);
  });
});

describe('database commands', () => {
  it('migrates with DATABASE_URL as the only setting', async () => {
    const options = buildProcessOptions({ DATABASE_URL: config.databaseUrl });

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/cli/migrate.ts'],
      options,
    );

    expect(stdout).toBe('The database schema is current.\n');
  });

  it('lets two instances migrate and import into a new database at once', async () => {
    const databaseUrl = replaceDatabaseName(config.databaseUrl, `eupnea_test_${randomUUID()}`);
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));
    const pools = [connectDatabase(databaseUrl, logger), connectDatabase(databaseUrl, logger)];

    await Promise.all(pools.map(migrateDatabase));
    const reports = await Promise.all(pools.map((pool) => importFiles(pool, {})));

    expect(reports.map(({ writtenCount }) => writtenCount).sort()).toEqual([0, 1]);
  });
});

describe('outages', () => {
  it('serves again after PostgreSQL drops every connection', async () => {
    const { client } = await createFreeUser();

    await expect(
      db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() order by pid = pg_backend_pid()`),
    ).rejects.toThrow();

    await expect
      .poll(async () => (await client.get('/sync')).status, { timeout: 20_000 })
      .toBe(200);
  });

  it('releases a connection that drops just before a transaction begins', async () => {
    db.$client.once('acquire', (client) => client.connection.stream.destroy());

    await expect(db.transaction(() => Promise.resolve())).rejects.toThrow();

    expect(db.$client.totalCount - db.$client.idleCount).toBe(0);
  });

  it('answers with unavailable when mail cannot be sent', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('Connection refused')) };

    const response = await supertest(createApp({ ...server, mailer }))
      .post('/auth/magic/request')
      .send({ email: generateEmail() });

    expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });
});

describe('cleanup', () => {
  it('deletes expired tokens, sessions, links and rate counters', async () => {
    await requestLinkCode((await createFreeUser()).email);
    await db.update(refreshTokens).set({ expiresAt: '2020-01-01T00:00:00Z' });
    await db.update(magicLinks).set({ expiresAt: '2020-01-01T00:00:00Z' });
    await db.update(rateLimits).set({ expire: 0 });

    await deleteExpiredRows(db);

    const tables = [refreshTokens, authSessions, magicLinks, rateLimits];
    expect(await Promise.all(tables.map((table) => db.$count(table)))).toEqual([0, 0, 0, 0]);
  });

  it('keeps current sessions and links', async () => {
    const { client } = await createFreeUser();
    const code = await requestLinkCode(generateEmail());

    await deleteExpiredRows(db);

    expect((await client.get('/profile')).status).toBe(200);
    expect((await publicClient.post('/auth/magic/verify').send({ code })).status).toBe(200);
  });
});
