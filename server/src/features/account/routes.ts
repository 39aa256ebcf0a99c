import { z } from 'zod';

import { ApiError } from '../../http/api-error.ts';
import { defineRoute } from '../../http/route.ts';
import { passwordSchema } from '../auth/schemas.ts';
import { deleteAccount, setPassword } from './accounts.ts';

const setPasswordRoute = defineRoute(
  {
    operationId: 'setPassword',
    method: 'put',
    path: '/account/password',
    summary: 'Set the password after a magic link, and revoke the other sessions',
    request: z.object({ body: z.object({ password: passwordSchema }) }),
    errorCodes: ['magic_link_required'],
  },
  async ({ db, auth, body }, res) => {
    if (!auth.canSetPassword) {
      throw new ApiError(
        'magic_link_required',
        'The access token was not issued by /auth/magic/verify.',
      );
    }
    await setPassword(db, auth, body.password);
    res.status(204).end();
  },
);

const deleteAccountRoute = defineRoute(
  {
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and all of its records',
    request: z.object({}),
  },
  async ({ db, auth }, res) => {
    await deleteAccount(db, auth.userId);
    res.status(204).end();
  },
);

export const accountRoutes = [setPasswordRoute, deleteAccountRoute];
