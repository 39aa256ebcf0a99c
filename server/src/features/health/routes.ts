import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { ApiError } from '../../http/api-error.ts';
import { definePublicRoute } from '../../http/route.ts';

const getHealthRoute = definePublicRoute(
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Report whether the server can reach its database',
    request: z.object({}),
    response: z.object({ status: z.literal('ok') }),
    errorCodes: ['unavailable'],
  },
  async ({ db, logger }, res) => {
    await db.execute(sql`select 1`).catch((error: unknown) => {
      logger.error({ err: error }, 'Health check failed');
      throw new ApiError('unavailable', 'The database is unreachable.');
    });
    res.json({ status: 'ok' });
  },
);

export const healthRoutes = [getHealthRoute];
