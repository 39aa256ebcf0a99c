import { getResponseData } from '@/api/api-error';
import type { ApiClient } from '@/api/client';

import type { Billing } from './billing';

/** Billing without an app store: it sells nothing, and reads the entitlement from the server. */
export function createServerBilling(api: ApiClient): Billing {
  const getEntitlement = async () => getResponseData(await api.GET('/entitlement'));

  return {
    getPlans: () => Promise.resolve([]),
    purchase: () => Promise.resolve({ error: 'failed' }),
    restore: () => getEntitlement().catch(() => ({ error: 'failed' })),
    getEntitlement,
  };
}
