import { z } from 'zod';

import { ApiError } from '../../http/api-error.ts';
import { defineRoute } from '../../http/route.ts';
import { calendarDateSchema } from '../../lib/field-schemas.ts';
import { readEntitlement } from '../entitlement/entitlements.ts';
import { getOrCreateChallengeQuestionIds } from './daily-challenges.ts';

const MS_PER_DAY = 86_400_000;
/** Bounds the rows that requests can create. */
const MAX_DISTANCE_DAYS = 366;

const challengeDateSchema = calendarDateSchema.refine(
  (date) => Math.abs(Date.parse(date) - Date.now()) <= MAX_DISTANCE_DAYS * MS_PER_DAY,
  `Expected a date within ${MAX_DISTANCE_DAYS} days of today`,
);

const getDailyChallengeRoute = defineRoute(
  {
    operationId: 'getDailyChallenge',
    method: 'get',
    path: '/daily',
    summary: 'Read the five questions that all accounts of one access level share on a date',
    request: z.object({ query: z.object({ date: challengeDateSchema }) }),
    response: z
      .object({
        date: calendarDateSchema,
        hasFullAccess: z.boolean(),
        questionIds: z.array(z.string()),
      })
      .meta({ id: 'DailyChallenge' }),
    errorCodes: ['not_found'],
  },
  async ({ db, auth, query: { date } }, res) => {
    const { active: hasFullAccess } = await readEntitlement(db, auth.userId);
    const questionIds = await getOrCreateChallengeQuestionIds(db, date, hasFullAccess);
    if (!questionIds)
      throw new ApiError('not_found', `The bank has too few questions for a challenge on ${date}.`);

    res.json({ date, hasFullAccess, questionIds });
  },
);

export const dailyChallengeRoutes = [getDailyChallengeRoute];
