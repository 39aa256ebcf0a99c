import { and, eq, getTableColumns, lt } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/connection.ts';
import { profiles, users } from '../../db/schema/accounts.ts';
import { defineRoute } from '../../http/route.ts';
import { calendarDateSchema, timestampSchema, trackSchema } from '../../lib/field-schemas.ts';
import { createRevokedTokenError } from '../auth/access-tokens.ts';

const profileFieldsSchema = z.object({
  track: trackSchema,
  examDate: calendarDateSchema.nullable(),
  dailyGoal: z.int().min(5).max(200),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
  streakAlerts: z.boolean(),
  timezone: z.string().regex(/^[\w+\-/:]{1,64}$/, 'Expected an IANA time zone name'),
  onboardedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

const profileSchema = profileFieldsSchema
  .extend({ userId: z.uuid(), email: z.string() })
  .meta({ id: 'Profile' });

async function readProfile(db: Database, userId: string) {
  const [profile] = await db
    .select({ ...getTableColumns(profiles), email: users.email })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(eq(profiles.userId, userId));
  if (!profile) throw createRevokedTokenError();
  return profile;
}

const getProfileRoute = defineRoute(
  {
    operationId: 'getProfile',
    method: 'get',
    path: '/profile',
    summary: 'Read the profile',
    request: z.object({}),
    response: profileSchema,
  },
  async ({ db, auth }, res) => {
    res.json(await readProfile(db, auth.userId));
  },
);

const updateProfileRoute = defineRoute(
  {
    operationId: 'updateProfile',
    method: 'put',
    path: '/profile',
    summary: 'Store the profile if its updatedAt is the latest, and return the stored profile',
    request: z.object({ body: profileFieldsSchema }),
    response: profileSchema,
  },
  async ({ db, auth, body }, res) => {
    await db
      .update(profiles)
      .set(body)
      .where(and(eq(profiles.userId, auth.userId), lt(profiles.updatedAt, body.updatedAt)));
    res.json(await readProfile(db, auth.userId));
  },
);

export const profileRoutes = [getProfileRoute, updateProfileRoute];
