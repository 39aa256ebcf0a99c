import { useQuery } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import type { PlanId } from '@/api/types';
import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { TallFooterScreen } from '@/components/layout/TallFooterScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RadioCard, RadioGroup } from '@/components/ui/RadioCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/store/account-context';

import { BenefitList } from './BenefitList';
import { PaywallTopBar } from './PaywallTopBar';
import { usePurchase, useRestore } from '../hooks/use-purchase';
import {
  describePlanTerms,
  describePlanValue,
  formatPrice,
  PLAN_LABELS,
} from '../utils/plan-descriptions';

export function PlanOffer() {
  const { billing } = useAccount();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: billing.getPlans });
  const { purchasePlan, isPurchasing, hasFailed } = usePurchase();
  const { restorePurchases, isRestoring } = useRestore();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('quarterly');

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  const isUnavailable = plansQuery.isSuccess && !selectedPlan;

  return (
    <TallFooterScreen
      footer={
        <>
          {hasFailed && <Banner tone="danger" message="The purchase didn’t go through." />}
          {selectedPlan && (
            <>
              <Button
                label={hasFailed ? 'Try again' : 'Unlock full access'}
                isLoading={isPurchasing}
                onPress={() => purchasePlan(selectedPlan.id)}
              />
              <Text variant="footnote" color="textMuted" align="center">
                {describePlanTerms(selectedPlan)}
              </Text>
            </>
          )}
          <Button
            label="Restore purchases"
            variant={isUnavailable ? 'primary' : 'text'}
            isLoading={isRestoring}
            isDisabled={isPurchasing}
            onPress={restorePurchases}
          />
        </>
      }
    >
      <PaywallTopBar />
      <Text role="heading" variant="title">
        Everything you need for exam day
      </Text>
      <BenefitList />
      {plansQuery.isPending && <Skeleton blockHeights={[52, 72, 72, 72]} />}
      {plansQuery.isError && (
        <Banner
          message="Couldn’t load the plans."
          action={{ label: 'Retry', onPress: plansQuery.refetch }}
        />
      )}
      {isUnavailable && (
        <StatusMessage
          illustration={<IconIllustration icon={Store} />}
          title="Purchases are unavailable right now"
          message="If you already have full access, restore it below."
        />
      )}
      {selectedPlan && (
        <RadioGroup label="Plan">
          {plans.map((plan) => (
            <RadioCard
              key={plan.id}
              title={PLAN_LABELS[plan.id]}
              detail={formatPrice(plan)}
              description={describePlanValue(plan, plans)}
              isSelected={plan === selectedPlan}
              onPress={() => setSelectedPlanId(plan.id)}
            />
          ))}
        </RadioGroup>
      )}
    </TallFooterScreen>
  );
}
