import type { ReceiptVerifier } from '../src/features/entitlement/receipt-verifier.ts';
import { type Plan, PLANS } from '../src/lib/vocabulary.ts';

const MONTH_COUNT_BY_PLAN = { monthly: 1, quarterly: 3, annual: 12 };

function calculateExpiry(plan: Plan): string | null {
  if (plan === 'lifetime') return null;
  const expiry = new Date();
  expiry.setUTCMonth(expiry.getUTCMonth() + MONTH_COUNT_BY_PLAN[plan]);
  return expiry.toISOString();
}

/** Accepts the `fake:<plan>` receipts that the app's fake billing posts. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const plan = PLANS.find((candidate) => receipt === `fake:${candidate}`);
    return Promise.resolve(plan ? { plan, expiresAt: calculateExpiry(plan) } : null);
  },
};
