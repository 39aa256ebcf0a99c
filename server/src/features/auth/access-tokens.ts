import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { Config } from '../../config.ts';
import { authSessions } from '../../db/schema/accounts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
const ALGORITHM = 'HS256';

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

export function signAccessToken(config: Config, claims: AccessClaims): Promise<string> {
  return new SignJWT({
    sub: claims.userId,
    sid: claims.sessionId,
    canSetPassword: claims.canSetPassword,
  })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(Buffer.from(config.accessTokenSecret));
}

async function verifyAccessToken(config: Config, token: string): Promise<AccessClaims | null> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(config.accessTokenSecret), {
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

  const sessionCount = await db.$count(
    authSessions,
    and(eq(authSessions.id, claims.sessionId), eq(authSessions.userId, claims.userId)),
  );
  if (sessionCount === 0) throw createRevokedTokenError();
  return claims;
}
