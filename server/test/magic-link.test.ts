import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { magicLinks, users } from '../src/db/schema/accounts.ts';
import { createTestServer, generateEmail, PASSWORD } from './support/test-server.ts';

const { db, inbox, publicClient, createFreeUser, requestLinkCode, signInWithLink } =
  await createTestServer();

const requestLink = (body: object) => publicClient.post('/auth/magic/request').send(body);
const verifyCode = (code: string) => publicClient.post('/auth/magic/verify').send({ code });
const inspectCode = (code: string) => publicClient.post('/auth/magic/inspect').send({ code });
const loadLandingPage = (code: string) =>
  publicClient.get('/auth/magic').query({ purpose: 'signIn', code });
const logIn = (email: string) =>
  publicClient.post('/auth/login').send({ email, password: PASSWORD });

describe('request', () => {
  it('answers the same for a known and an unknown address', async () => {
    const { email } = await createFreeUser();

    expect(await requestLink({ email })).toMatchObject({ status: 204, text: '' });
    expect(await requestLink({ email: generateEmail() })).toMatchObject({ status: 204, text: '' });
  });

  it('creates no account', async () => {
    await requestLinkCode('visitor@example.com');

    expect(await db.$count(users, eq(users.email, 'visitor@example.com'))).toBe(0);
  });

  it('puts the same code in the text and the HTML', async () => {
    const email = generateEmail();

    const code = await requestLinkCode(email);

    expect(inbox.getLatestMail(email).html).toContain(`code=${code}"`);
  });

  it('words the mail for a password change', async () => {
    await requestLink({ email: ' Reset@Example.com', purpose: 'setPassword' });

    expect(inbox.getLatestMail('reset@example.com').subject).toBe('Set your Eupnea password');
  });

  it('builds the link from PUBLIC_URL whatever the Host header says', async () => {
    const email = generateEmail();

    await requestLink({ email }).set({ Host: 'other.test', 'X-Forwarded-Host': 'other.test' });

    expect(inbox.getLatestLink(email).origin).toBe('https://api.eupnea.test');
  });

  it('stores no code in plain text', async () => {
    const code = await requestLinkCode(generateEmail());

    expect(JSON.stringify(await db.select().from(magicLinks))).not.toContain(code);
  });

  it('leaves an earlier link valid', async () => {
    const email = generateEmail();
    const firstCode = await requestLinkCode(email);
    await requestLinkCode(email);

    expect((await verifyCode(firstCode)).status).toBe(200);
  });
});

describe('landing page', () => {
  it('links to the app', async () => {
    const code = await requestLinkCode(generateEmail());

    expect((await loadLandingPage(code)).text).toContain(
      `href="eupnea://magic-link?purpose=signIn&amp;code=${code}"`,
    );
  });

  it('does not consume the code', async () => {
    const code = await requestLinkCode(generateEmail());
    await loadLandingPage(code).expect(200);

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('refuses a malformed code without echoing it', async () => {
    const response = await loadLandingPage('"><script>');

    expect(response.status).toBe(400);
    expect(response.text).not.toContain('script');
  });
});

describe('inspect', () => {
  it('names the account', async () => {
    const { email, userId } = await createFreeUser();
    const code = await requestLinkCode(email);

    expect((await inspectCode(code)).body).toEqual({ email, userId });
  });

  it('does not consume the code', async () => {
    const code = await requestLinkCode(generateEmail());
    await inspectCode(code).expect(200);

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('refuses an unknown code', async () => {
    expect(await inspectCode('unknown')).toMatchObject({
      status: 401,
      body: { code: 'invalid_link' },
    });
  });
});

describe('verify', () => {
  it('creates the account of an unknown address', async () => {
    const { client } = await signInWithLink('new@example.com');

    expect((await client.get('/profile')).body.email).toBe('new@example.com');
  });

  it('reports no cleared password for a new account', async () => {
    expect((await signInWithLink(generateEmail())).isPasswordCleared).toBe(false);
  });

  it('gives one success for two simultaneous uses of a code', async () => {
    const code = await requestLinkCode(generateEmail());

    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('creates one account for two simultaneous links to a new address', async () => {
    const email = generateEmail();
    const codes = [await requestLinkCode(email), await requestLinkCode(email)];

    await Promise.all(codes.map((code) => verifyCode(code).expect(200)));

    expect(await db.$count(users, eq(users.email, email))).toBe(1);
  });

  it.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes answers %i', async (minuteCount, expectedStatus) => {
    const code = await requestLinkCode(generateEmail());
    await db
      .update(magicLinks)
      .set({ expiresAt: sql`expires_at - make_interval(mins => ${minuteCount})` });

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });
});

describe('the first link to a registered address', () => {
  it('signs in to the same account', async () => {
    const { email, userId } = await createFreeUser();

    expect((await signInWithLink(email)).userId).toBe(userId);
  });

  it('reports the cleared password', async () => {
    const { email } = await createFreeUser();

    expect((await signInWithLink(email)).isPasswordCleared).toBe(true);
  });

  it('clears the password', async () => {
    const { email } = await createFreeUser();
    await signInWithLink(email);

    expect((await logIn(email)).status).toBe(401);
  });

  it('revokes the earlier sessions', async () => {
    const { email, refreshToken } = await createFreeUser();
    await signInWithLink(email);

    expect((await publicClient.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
  });

  it('changes nothing until it is used', async () => {
    const { email } = await createFreeUser();
    await requestLinkCode(email);

    expect((await logIn(email)).status).toBe(200);
  });
});

describe('a later link to a confirmed address', () => {
  it('keeps the password', async () => {
    const { email, client } = await signInWithLink(generateEmail());
    await client.put('/account/password').send({ password: PASSWORD });

    await signInWithLink(email);

    expect((await logIn(email)).status).toBe(200);
  });

  it('keeps the earlier sessions', async () => {
    const { email, client } = await signInWithLink(generateEmail());

    await signInWithLink(email);

    expect((await client.get('/profile')).status).toBe(200);
  });
});
