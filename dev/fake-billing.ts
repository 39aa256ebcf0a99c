import { getResponseData } from '@/api/api-error';
import type { ApiClient } from '@/api/client';
import type { Billing, BillingResult, Plan } from '@/services/billing';
import { createServerBilling } from '@/services/server-billing';

import { devSettings } from './dev-settings';

const SLOW_DELAY_MS = 4000;

const PLANS: Plan[] = [
  { id: 'monthly', price: 14.99, currencyCode: 'USD' },
  { id: 'quarterly', price: 34.99, currencyCode: 'USD' },
  { id: 'annual', price: 69.99, currencyCode: 'USD' },
  { id: 'lifetime', price: 99.99, currencyCode: 'USD' },
];

async function simulateStore(complete: () => Promise<BillingResult>): Promise<BillingResult> {
  const { billingMode } = devSettings;
  if (billingMode === 'cancel') return { error: 'cancelled' };
  if (billingMode === 'fail') return { error: 'failed' };
  if (billingMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  return complete().catch(() => ({ error: 'failed' }));
}

/** Sells four plans for receipts that only the development server accepts. */
export function createFakeBilling(api: ApiClient): Billing {
  const serverBilling = createServerBilling(api);

  return {
    getPlans: () => Promise.resolve(devSettings.billingMode === 'unavailable' ? [] : PLANS),
    purchase: (planId) =>
      simulateStore(async () =>
        getResponseData(await api.POST('/entitlement', { body: { receipt: `fake:${planId}` } })),
      ),
    restore: () => simulateStore(serverBilling.restore),
    getEntitlement: serverBilling.getEntitlement,
  };
}
