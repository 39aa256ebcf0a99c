import { randomUUID, subtle } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { Config } from '../../config.ts';
import type { Database } from '../../db/connection.ts';
import { authSessions } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { memoizeByIdentity } from '../../lib/memoize.ts';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
const ALGORITHM = 'HS256';
const KEY_ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };

const payloadSchema = z.object({
  sub: z.uuid(),
  sid: z.uuid(),
  canSetPassword: z.boolean().optional(),
});

export interface AccessClaims {
  userId: string;
  sessionId: string;
  /** Set only in the token that a magic link yields. A refresh does not carry it over. */
  canSetPassword?: boolean;
}

/** Given the secret's bytes instead, jose imports the key again for every token. */
const getSigningKey = memoizeByIdentity(({ accessTokenSecret }: Config) =>
  subtle.importKey('raw', Buffer.from(accessTokenSecret), KEY_ALGORITHM, false, ['sign', 'verify']),
);

const getSessionQuery = memoizeByIdentity((db: Database) =>
  db
    .select({ id: authSessions.id })
    .from(authSessions)
    .where(
      and(
        eq(authSessions.id, sql.placeholder('sessionId')),
        eq(authSessions.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('select_auth_session'),
);

export async function signAccessToken(config: Config, claims: AccessClaims): Promise<string> {
  return new SignJWT({
    sub: claims.userId,
    sid: claims.sessionId,
    canSetPassword: claims.canSetPassword,
  })
    .setProtectedHeader({ alg: ALGORITHM })
    .setJti(randomUUID())
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(await getSigningKey(config));
}

async function verifyAccessToken(config: Config, token: string): Promise<AccessClaims | null> {
  try {
    const { payload } = await jwtVerify(token, await getSigningKey(config), {
      algorithms: [ALGORITHM],
    });
    const { data } = payloadSchema.safeParse(payload);
    return data
      ? { userId: data.sub, sessionId: data.sid, canSetPassword: data.canSetPassword }
      : null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

export function createRevokedTokenError(): ApiError {
  return new ApiError('invalid_token', 'The access token has been revoked.');
}

/** Also checks the session row, so that sign-out and account deletion take effect at once. */
export async function authenticateRequest(
  { config, db }: Dependencies,
  req: Request,
): Promise<AccessClaims> {
  const token = /^Bearer (\S+)$/i.exec(req.get('Authorization') ?? '')?.[1];
  const claims = token ? await verifyAccessToken(config, token) : null;
  if (!claims)
    throw new ApiError('invalid_token', 'The access token is missing, invalid or expired.');

  const { sessionId, userId } = claims;
  const [session] = await getSessionQuery(db).execute({ sessionId, userId });
  if (!session) throw createRevokedTokenError();
  return claims;
}
