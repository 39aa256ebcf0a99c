import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { cursorQuerySchema } from '../../lib/field-schemas.ts';
import { meterTransfer } from '../rate-limit/transfer-quota.ts';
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
    errorCodes: ['rate_limited'],
  },
  async ({ config, db, auth: { userId }, body }, res) => {
    const { rejected } = await meterTransfer(config, userId, () => pushRecords(db, userId, body));
    res.json({ rejected });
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
    errorCodes: ['rate_limited'],
  },
  async ({ config, db, auth: { userId }, query }, res) => {
    res.json(await meterTransfer(config, userId, () => pullRecords(db, userId, query.since)));
  },
);

export const syncRoutes = [pushRoute, pullRoute];
