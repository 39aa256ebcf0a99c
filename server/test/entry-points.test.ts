import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { userInfo } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createScratchDatabase, dropDatabase } from '../dev/database-admin.ts';
import { parseConfig } from '../src/config.ts';
import { connectDatabase, migrateDatabase } from '../src/db/connection.ts';
import { importFiles } from './support/content-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { config, logger } = await createTestServer();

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
    const databaseUrl = await createScratchDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));
    const pools = [connectDatabase(databaseUrl, logger), connectDatabase(databaseUrl, logger)];

    await Promise.all(pools.map(migrateDatabase));
    const reports = await Promise.all(pools.map((pool) => importFiles(pool, {})));
    await Promise.all(pools.map((pool) => pool.$client.end()));

    expect(reports.map(({ writtenCount }) => writtenCount).sort()).toEqual([0, 1]);
  });
});
