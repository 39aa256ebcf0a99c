import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { cursorQuerySchema } from '../../lib/field-schemas.ts';
import { pullRecords } from './pull-records.ts';
import { pushRecords } from './push-records.ts';
import {
  recordBatchSchema,
  recordKindSchema,
  recordPageSchema,
  rejectedRecordSchema,
} from './schemas.ts';

const MAX_PUSH_RECORD_COUNT = 1000;

/** An unknown kind fails the request: ignoring it would confirm records that were not stored. */
const pushBodySchema = z
  .partialRecord(recordKindSchema, z.array(z.unknown()))
  .refine(
    (batch) => Object.values(batch).flat().length <= MAX_PUSH_RECORD_COUNT,
    `Expected at most ${MAX_PUSH_RECORD_COUNT} records`,
  );

const pushRoute = defineRoute(
  {
    operationId: 'pushRecords',
    method: 'post',
    path: '/sync',
    summary: 'Store records idempotently and list the invalid ones',
    request: z.object({ body: pushBodySchema }),
    documentedBody: recordBatchSchema.partial().meta({ id: 'RecordBatch' }),
    response: z.object({ rejected: z.array(rejectedRecordSchema) }),
  },
  async ({ db, auth, body }, res) => {
    res.json({ rejected: await pushRecords(db, auth.userId, body) });
  },
);

const pullRoute = defineRoute(
  {
    operationId: 'pullRecords',
    method: 'get',
    path: '/sync',
    summary: 'Read one page of the records stored after a revision',
    request: z.object({ query: cursorQuerySchema }),
    response: recordPageSchema,
  },
  async ({ db, auth, query }, res) => {
    res.json(await pullRecords(db, auth.userId, query.since));
  },
);

export const syncRoutes = [pushRoute, pullRoute];
