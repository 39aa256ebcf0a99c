import { useMutation } from '@tanstack/react-query';

import type { PlanId } from '@/api/types';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import type { BillingResult } from '@/services/billing';
import { type Account, useAccount } from '@/store/account-context';
import { showToast } from '@/store/toast-store';

import { cacheEntitlement } from '../db/entitlement-cache';

type BillingOutcome = 'active' | 'inactive' | 'cancelled' | 'failed';

const RESTORE_MESSAGES = {
  active: 'Your purchase is restored.',
  inactive: 'We found no purchase for this account.',
  failed: 'Couldn’t restore. Check your connection and try again.',
};

async function applyBillingResult(
  account: Account,
  result: BillingResult,
): Promise<BillingOutcome> {
  if ('error' in result) return result.error;

  await cacheEntitlement(account, result);
  if (!result.active) return 'inactive';

  void account.contentSync.runNow();
  return 'active';
}

export function usePurchase() {
  const account = useAccount();
  const mutation = useMutation({
    mutationFn: async (planId: PlanId) =>
      applyBillingResult(account, await account.billing.purchase(planId)),
  });

  return {
    purchasePlan: useExclusiveMutate(mutation),
    isPurchasing: mutation.isPending,
    hasFailed: mutation.isError || mutation.data === 'failed' || mutation.data === 'inactive',
  };
}

export function useRestore() {
  const account = useAccount();
  const mutation = useMutation({
    mutationFn: async () => applyBillingResult(account, await account.billing.restore()),
    onSettled(outcome = 'failed') {
      if (outcome !== 'cancelled') showToast({ message: RESTORE_MESSAGES[outcome] });
    },
  });

  return { restorePurchases: useExclusiveMutate(mutation), isRestoring: mutation.isPending };
}
