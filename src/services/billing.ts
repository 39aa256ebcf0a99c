import type { Entitlement, PlanId } from '@/api/types';

export interface Plan {
  id: PlanId;
  price: number;
  /** An ISO 4217 code, such as USD. */
  currencyCode: string;
}

export type BillingResult = Entitlement | { error: 'cancelled' | 'failed' };

export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
  /** Rejects if the status cannot be checked. */
  getEntitlement: () => Promise<Entitlement>;
}
