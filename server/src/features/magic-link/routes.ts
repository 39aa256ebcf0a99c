import { z } from 'zod';

import { ApiError } from '../../http/api-error.ts';
import { definePublicRoute } from '../../http/route.ts';
import { emailSchema } from '../auth/schemas.ts';
import { buildSessionResponse } from '../auth/sessions.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import { consumeRateLimit } from '../rate-limit/rate-limits.ts';
import { buildLandingPageUrl } from './landing-page.ts';
import { buildLinkMail } from './link-mail.ts';
import { findLinkAccount, issueLinkCode, redeemLinkCode } from './magic-links.ts';
import { linkCodeRequestSchema, linkPurposeSchema, magicLinkSessionSchema } from './schemas.ts';

const INVALID_LINK_MESSAGE = 'The link code is invalid, expired or already used.';

const requestMagicLinkRoute = definePublicRoute(
  {
    operationId: 'requestMagicLink',
    method: 'post',
    path: '/auth/magic/request',
    summary: 'Mail a single-use link, whether or not the address has an account',
    request: z.object({
      body: z.object({ email: emailSchema, purpose: linkPurposeSchema.default('signIn') }),
    }),
    errorCodes: ['rate_limited', 'unavailable'],
  },
  async (context, res) => {
    const { config, db, logger, mailer } = context;
    const { email, purpose } = context.body;
    await consumeRateLimit(context, 'mailsPerIp', getClientNetwork(res.req.ip));
    await consumeRateLimit(context, 'mailsPerEmail', email);

    const code = await issueLinkCode(db, email);
    const linkUrl = buildLandingPageUrl(config.publicUrl, { purpose, code });
    await mailer.sendMail(buildLinkMail(email, purpose, linkUrl)).catch((error: unknown) => {
      logger.error({ err: error }, 'Sending a magic link failed');
      throw new ApiError('unavailable', 'The mail server did not accept the message.');
    });
    res.status(204).end();
  },
);

const inspectMagicLinkRoute = definePublicRoute(
  {
    operationId: 'inspectMagicLink',
    method: 'post',
    path: '/auth/magic/inspect',
    summary: 'Read which account a link code is for, without consuming it',
    request: linkCodeRequestSchema,
    response: z.object({ email: z.string(), userId: z.uuid().nullable() }),
    errorCodes: ['invalid_link'],
  },
  async ({ db, body }, res) => {
    const account = await findLinkAccount(db, body.code);
    if (!account) throw new ApiError('invalid_link', INVALID_LINK_MESSAGE);

    res.json(account);
  },
);

const verifyMagicLinkRoute = definePublicRoute(
  {
    operationId: 'verifyMagicLink',
    method: 'post',
    path: '/auth/magic/verify',
    summary: 'Consume a link code and sign in, creating the account if needed',
    request: linkCodeRequestSchema,
    response: magicLinkSessionSchema,
    errorCodes: ['invalid_link'],
  },
  async ({ config, db, body }, res) => {
    const redemption = await redeemLinkCode(db, body.code);
    if (!redemption) throw new ApiError('invalid_link', INVALID_LINK_MESSAGE);

    const { grant, isPasswordCleared } = redemption;
    res.json({ ...(await buildSessionResponse(config, grant)), isPasswordCleared });
  },
);

export const magicLinkRoutes = [requestMagicLinkRoute, inspectMagicLinkRoute, verifyMagicLinkRoute];
