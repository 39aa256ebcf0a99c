import { decodeJwt, type JWTPayload, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { findRowsContaining } from './support/catalog.ts';
import { operations } from './support/openapi-operations.ts';
import { buildFullBatch, buildNote } from './support/record-factories.ts';
import { createTestServer, generateEmail } from './support/test-server.ts';

const { config, db, publicClient, createClient, createPaidUser, signInWithLink } =
  await createTestServer();

const owner = await createPaidUser();
// Older than the sample request's note on the same question, so an unscoped upsert would replace it.
const ownerNote = buildNote({ text: 'Private note', updatedAt: '2027-01-01T00:00:00.000Z' });
await owner.client
  .post('/sync')
  .send({ ...buildFullBatch(), notes: [ownerNote] })
  .expect(200);
const ownerClaims = decodeJwt(owner.accessToken);

function signToken(claims: JWTPayload, secret = config.accessTokenSecret): Promise<string> {
  return new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret));
}

const invalidTokens = Object.entries({
  'an expired token': await signToken({ ...ownerClaims, exp: 1 }),
  'a token signed with another secret': await signToken(ownerClaims, 'y'.repeat(32)),
  'an unsigned token': new UnsecuredJWT(ownerClaims).encode(),
  'a refresh token': owner.refreshToken,
});

it('requires a token for everything but sign-in and health', () => {
  const publicOperations = operations.filter(({ isPublic }) => isPublic);

  expect(publicOperations.map(({ operationId }) => operationId)).toEqual([
    'signUp',
    'logIn',
    'refreshSession',
    'logOut',
    'requestMagicLink',
    'inspectMagicLink',
    'verifyMagicLink',
    'getHealth',
  ]);
});

it('accepts the same claims when they are current and correctly signed', async () => {
  const client = createClient(await signToken(ownerClaims));

  expect((await client.get('/profile')).status).toBe(200);
});

describe.each(operations.filter(({ isPublic }) => !isPublic))('$operationId', (operation) => {
  const refusal = { status: 401, body: { code: 'invalid_token' } };

  it('refuses a missing token', async () => {
    expect(await operation.sendRequest(publicClient)).toMatchObject(refusal);
  });

  it.each(invalidTokens)('refuses %s', async (_description, token) => {
    expect(await operation.sendRequest(createClient(token))).toMatchObject(refusal);
  });

  describe.each([
    ['a valid request from another user', {}],
    ['a request from another user that names the owner', { userId: owner.userId }],
  ])('%s', (_description, fields) => {
    async function sendAsOtherUser() {
      const { client } = await signInWithLink(generateEmail());
      const { body, query } = operation.sampleInput;
      return operation.sendRequest(client, {
        body: body && { ...body, ...fields },
        query: { ...query, ...fields },
      });
    }

    it('reads none of the owner’s rows', async () => {
      const ownerValues = [owner.userId, owner.email, 'Private note', 'cannula-flow', 'annual'];

      const { text } = await sendAsOtherUser();

      expect(ownerValues.filter((value) => text.includes(value))).toEqual([]);
    });

    it('changes none of the owner’s rows', async () => {
      const expectedRows = await findRowsContaining(db, [owner.userId]);

      await sendAsOtherUser();

      expect(await findRowsContaining(db, [owner.userId])).toEqual(expectedRows);
    });
  });
});
