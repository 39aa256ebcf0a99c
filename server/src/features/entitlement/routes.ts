import { z } from 'zod';

import { ApiError } from '../../http/api-error.ts';
import { defineRoute } from '../../http/route.ts';
import { timestampSchema } from '../../lib/field-schemas.ts';
import { PLANS } from '../../lib/vocabulary.ts';
import { grantEntitlement, readEntitlement } from './entitlements.ts';

const entitlementSchema = z
  .object({
    active: z.boolean(),
    plan: z.enum(PLANS).meta({ id: 'PlanId' }).nullable(),
    expiresAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Entitlement' });

const getEntitlementRoute = defineRoute(
  {
    operationId: 'getEntitlement',
    method: 'get',
    path: '/entitlement',
    summary: 'Read the paid status',
    request: z.object({}),
    response: entitlementSchema,
  },
  async ({ db, auth }, res) => {
    res.json(await readEntitlement(db, auth.userId));
  },
);

const redeemReceiptRoute = defineRoute(
  {
    operationId: 'redeemReceipt',
    method: 'post',
    path: '/entitlement',
    summary: 'Verify a store receipt and grant its plan',
    request: z.object({ body: z.object({ receipt: z.string().min(1).max(100_000) }) }),
    response: entitlementSchema,
    errorCodes: ['receipt_refused'],
  },
  async ({ db, receiptVerifier, auth, body }, res) => {
    const purchase = await receiptVerifier.verifyReceipt(body.receipt, auth.userId);
    if (!purchase) throw new ApiError('receipt_refused', 'The receipt could not be verified.');

    await grantEntitlement(db, auth.userId, purchase);
    res.json(await readEntitlement(db, auth.userId));
  },
);

export const entitlementRoutes = [getEntitlementRoute, redeemReceiptRoute];
