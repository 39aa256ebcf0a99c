import { z } from 'zod';

import type { Config } from '../../config.ts';
import { ApiError } from '../../http/api-error.ts';
import { definePublicRoute } from '../../http/route.ts';
import { signAccessToken } from './access-tokens.ts';
import {
  emailSchema,
  passwordSchema,
  refreshTokenRequestSchema,
  sessionSchema,
} from './schemas.ts';
import { createSession, revokeSession, rotateRefreshToken, type SessionGrant } from './sessions.ts';
import { createUser, hashPassword, verifyCredentials } from './users.ts';

async function buildSessionResponse(config: Config, grant: SessionGrant) {
  const accessToken = await signAccessToken(config, grant);
  return { userId: grant.userId, accessToken, refreshToken: grant.refreshToken };
}

const signUpRoute = definePublicRoute(
  {
    operationId: 'signUp',
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    request: z.object({ body: z.object({ email: emailSchema, password: passwordSchema }) }),
    response: sessionSchema,
    errorCodes: ['email_taken'],
  },
  async ({ config, db, body }, res) => {
    const passwordHash = await hashPassword(body.password);
    const userId = await createUser(db, { email: body.email, passwordHash });
    if (!userId) throw new ApiError('email_taken', 'An account with this email already exists.');

    res.json(await buildSessionResponse(config, await createSession(db, userId)));
  },
);

const logInRoute = definePublicRoute(
  {
    operationId: 'logIn',
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an email and a password',
    request: z.object({ body: z.object({ email: emailSchema, password: z.string().max(1024) }) }),
    response: sessionSchema,
    errorCodes: ['invalid_credentials'],
  },
  async ({ config, db, body }, res) => {
    const userId = await verifyCredentials(db, body.email, body.password);
    if (!userId) throw new ApiError('invalid_credentials', 'The email or password is incorrect.');

    res.json(await buildSessionResponse(config, await createSession(db, userId)));
  },
);

const refreshSessionRoute = definePublicRoute(
  {
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new token pair',
    request: refreshTokenRequestSchema,
    response: sessionSchema,
    errorCodes: ['invalid_token'],
  },
  async ({ config, db, body }, res) => {
    const grant = await rotateRefreshToken(db, body.refreshToken);
    if (!grant) throw new ApiError('invalid_token', 'The refresh token is invalid or expired.');

    res.json(await buildSessionResponse(config, grant));
  },
);

const logOutRoute = definePublicRoute(
  {
    operationId: 'logOut',
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the session that a refresh token belongs to',
    request: refreshTokenRequestSchema,
  },
  async ({ db, body }, res) => {
    await revokeSession(db, body.refreshToken);
    res.status(204).end();
  },
);

export const authRoutes = [signUpRoute, logInRoute, refreshSessionRoute, logOutRoute];
