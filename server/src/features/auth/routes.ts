import { z } from 'zod';

import { ApiError } from '../../http/api-error.ts';
import { definePublicRoute } from '../../http/route.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import { consumeRateLimit, resetRateLimit } from '../rate-limit/rate-limits.ts';
import {
  emailSchema,
  passwordSchema,
  refreshTokenRequestSchema,
  sessionSchema,
} from './schemas.ts';
import { buildSessionResponse, revokeSession, rotateRefreshToken } from './sessions.ts';
import { logInWithPassword, signUpWithPassword } from './users.ts';

const signUpRoute = definePublicRoute(
  {
    operationId: 'signUp',
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    request: z.object({ body: z.object({ email: emailSchema, password: passwordSchema }) }),
    response: sessionSchema,
    errorCodes: ['email_taken', 'rate_limited'],
  },
  async (context, res) => {
    const { config, db, body } = context;
    await consumeRateLimit(context, 'signupsPerIp', getClientNetwork(res.req.ip));

    const grant = await signUpWithPassword(db, body.email, body.password);
    if (!grant) throw new ApiError('email_taken', 'An account with this email already exists.');

    res.json(await buildSessionResponse(config, grant));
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
    errorCodes: ['invalid_credentials', 'rate_limited'],
  },
  async (context, res) => {
    const { config, db, body } = context;
    const network = getClientNetwork(res.req.ip);
    const networkAndEmail = `${network} ${body.email}`;
    await consumeRateLimit(context, 'loginsPerIp', network);
    // In this order, one network can use only a fraction of the limit that all networks share.
    await consumeRateLimit(context, 'loginsPerIpAndEmail', networkAndEmail);
    await consumeRateLimit(context, 'loginsPerEmail', body.email);

    const grant = await logInWithPassword(db, body.email, body.password);
    if (!grant) throw new ApiError('invalid_credentials', 'The email or password is incorrect.');

    await resetRateLimit(context, 'loginsPerIpAndEmail', networkAndEmail);
    res.json(await buildSessionResponse(config, grant));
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
