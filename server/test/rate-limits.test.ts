import supertest from 'supertest';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { DEV_RATE_LIMITS } from '../dev/dev-environment.ts';
import { createApp } from '../src/app.ts';
import type { Config } from '../src/config.ts';
import { rateLimits } from '../src/db/schema/rate-limits.ts';
import { getClientNetwork } from '../src/features/rate-limit/client-network.ts';
import { createTestServer, generateEmail, PASSWORD } from './support/test-server.ts';

const STUDENT_IP = '192.0.2.1';
const ATTACKER_IP = '192.0.2.2';

const productionLimits = Object.fromEntries(
  Object.keys(DEV_RATE_LIMITS).map((name) => [name, undefined]),
);
const server = await createTestServer({}, productionLimits);

/** A client of a new server instance, whose requests a proxy forwards from `ipAddress`. */
function createForwardedClient(
  ipAddress: string,
  limits: Partial<Config['rateLimits']> = {},
  trustedProxyCount = 1,
) {
  const config = {
    ...server.config,
    trustedProxyCount,
    rateLimits: { ...server.config.rateLimits, ...limits },
  };
  const agent = supertest.agent(createApp({ ...server, config })).set('X-Forwarded-For', ipAddress);
  return {
    signUp: () => agent.post('/auth/signup').send({ email: generateEmail(), password: PASSWORD }),
    logIn: (email: string, password: string) => agent.post('/auth/login').send({ email, password }),
    requestLink: (email: string) => agent.post('/auth/magic/request').send({ email }),
  };
}

async function collectStatuses(requestCount: number, sendRequest: () => supertest.Test) {
  const statuses: number[] = [];
  while (statuses.length < requestCount) statuses.push((await sendRequest()).status);
  return statuses;
}

afterEach(async () => {
  vi.useRealTimers();
  await server.db.delete(rateLimits);
});

describe('sign-up', () => {
  it('admits a class of 40 behind one address', async () => {
    const statuses = await collectStatuses(40, createForwardedClient(STUDENT_IP).signUp);

    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  it('is counted across server instances', async () => {
    await createForwardedClient(STUDENT_IP, { signupsPerIp: 1 }).signUp();

    const response = await createForwardedClient(STUDENT_IP, { signupsPerIp: 1 }).signUp();

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('is refused with a Retry-After header', async () => {
    const client = createForwardedClient(STUDENT_IP, { signupsPerIp: 1 });
    await client.signUp();

    expect((await client.signUp()).headers['retry-after']).toMatch(/^\d+$/);
  });

  it('is admitted again after 15 minutes', async () => {
    const client = createForwardedClient(STUDENT_IP, { signupsPerIp: 1 });
    await collectStatuses(2, client.signUp);

    vi.setSystemTime(Date.now() + 15 * 60_000);

    expect((await client.signUp()).status).toBe(200);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await createForwardedClient(STUDENT_IP, { signupsPerIp: 1 }, 0).signUp();

    const response = await createForwardedClient(ATTACKER_IP, { signupsPerIp: 1 }, 0).signUp();

    expect(response.status).toBe(429);
  });
});

describe('login', () => {
  it('refuses the eleventh guess from one address', async () => {
    const client = createForwardedClient(ATTACKER_IP);

    const statuses = await collectStatuses(11, () => client.logIn('student@example.com', 'guess'));

    expect(statuses.slice(-2)).toEqual([401, 429]);
  });

  it('admits the owner while an attacker is refused', async () => {
    const { email } = await server.createFreeUser();
    const limits = { loginsPerIpAndEmail: 2, loginsPerEmail: 3 };
    const attacker = createForwardedClient(ATTACKER_IP, limits);
    await collectStatuses(5, () => attacker.logIn(email, 'guess'));

    const response = await createForwardedClient(STUDENT_IP, limits).logIn(email, PASSWORD);

    expect(response.status).toBe(200);
  });

  it('resets the count after a success', async () => {
    const { email } = await server.createFreeUser();
    const client = createForwardedClient(STUDENT_IP, { loginsPerIpAndEmail: 1 });

    expect(await collectStatuses(2, () => client.logIn(email, PASSWORD))).toEqual([200, 200]);
  });

  it('limits guesses spread over many accounts', async () => {
    const client = createForwardedClient(ATTACKER_IP, { loginsPerIp: 1 });

    expect(await collectStatuses(2, () => client.logIn(generateEmail(), 'guess'))).toEqual([
      401, 429,
    ]);
  });

  describe('after a guess from another IP address uses up the limit of an email', () => {
    const email = 'student@example.com';
    const student = createForwardedClient(STUDENT_IP, { loginsPerEmail: 1 });

    beforeEach(async () => {
      await createForwardedClient(ATTACKER_IP, { loginsPerEmail: 1 }).logIn(email, 'guess');
    });

    it('refuses the next guess', async () => {
      expect((await student.logIn(email, 'guess')).status).toBe(429);
    });

    it('still sends a magic link', async () => {
      expect((await student.requestLink(email)).status).toBe(204);
    });
  });
});

describe('mail', () => {
  it('refuses the sixth link to one email address', async () => {
    const email = generateEmail();
    const attacker = createForwardedClient(ATTACKER_IP);

    const statuses = await collectStatuses(6, () => attacker.requestLink(email));

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it('keeps a sent link valid after the limit is exceeded', async () => {
    const email = generateEmail();
    const attacker = createForwardedClient(ATTACKER_IP);
    await collectStatuses(6, () => attacker.requestLink(email));
    const code = server.inbox.getLatestLink(email).searchParams.get('code');

    const response = await server.publicClient.post('/auth/magic/verify').send({ code });

    expect(response.status).toBe(200);
  });

  it('limits the links that one IP address sends', async () => {
    const client = createForwardedClient(ATTACKER_IP, { mailsPerIp: 1 });

    expect(await collectStatuses(2, () => client.requestLink(generateEmail()))).toEqual([204, 429]);
  });
});

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::5:6', '2001:db8:0:0'],
])('counts %s as the network %s', (ipAddress, expectedNetwork) => {
  expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
});
