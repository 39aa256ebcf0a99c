import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { readProfile, updateProfile } from './profiles.ts';
import { profileSchema, profileUpdateSchema } from './schemas.ts';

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
    summary: 'Keep the latest edit of each field, and return the merged profile',
    request: z.object({ body: profileUpdateSchema }),
    response: profileSchema,
  },
  async ({ db, auth, body }, res) => {
    await updateProfile(db, auth.userId, body);
    res.json(await readProfile(db, auth.userId));
  },
);

export const profileRoutes = [getProfileRoute, updateProfileRoute];
