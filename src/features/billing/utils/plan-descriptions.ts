import type { PlanId } from '@/api/types';
import { formatPercent } from '@/lib/format';
import type { Plan } from '@/services/billing';

export const PLAN_LABELS: Record<PlanId, string> = {
  monthly: 'Monthly',
  quarterly: '3 months',
  annual: 'Annual',
  lifetime: 'Lifetime',
};

const BILLING_PERIODS = {
  monthly: { monthCount: 1, label: 'month' },
  quarterly: { monthCount: 3, label: '3 months' },
  annual: { monthCount: 12, label: 'year' },
};

export function formatPrice({ price, currencyCode }: Omit<Plan, 'id'>): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency: currencyCode }).format(
    price,
  );
}

/** Compares `plan` with the monthly plan in `plans`. */
export function describePlanValue(plan: Plan, plans: Plan[]): string | undefined {
  if (plan.id === 'monthly') return undefined;
  if (plan.id === 'lifetime') return 'Pay once';

  const pricePerMonth = plan.price / BILLING_PERIODS[plan.id].monthCount;
  const description = `${formatPrice({ ...plan, price: pricePerMonth })} a month`;
  const monthlyPrice = plans.find(({ id }) => id === 'monthly')?.price ?? pricePerMonth;
  const savingPercent = 100 * (1 - pricePerMonth / monthlyPrice);
  return savingPercent >= 1 ? `${description} · save ${formatPercent(savingPercent)}` : description;
}

export function describePlanTerms(plan: Plan): string {
  if (plan.id === 'lifetime') return `One payment of ${formatPrice(plan)}.`;
  return `${formatPrice(plan)} every ${BILLING_PERIODS[plan.id].label} until you cancel.`;
}
