import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Logo } from '@/components/illustrations/Logo';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/features/billing/hooks/use-access';
import { PLAN_LABELS } from '@/features/billing/utils/plan-descriptions';
import { useProfile } from '@/features/profile/hooks/use-profile';
import { formatLongDate } from '@/lib/dates';

export function PlanCard() {
  const { email } = useProfile();
  const { accessLevel, entitlement } = useAccess();

  const planDetails = [
    entitlement?.plan && PLAN_LABELS[entitlement.plan],
    entitlement?.expiresAt && `Through ${formatLongDate(entitlement.expiresAt)}`,
  ].filter(Boolean);
  const openPaywall = () => router.push('/paywall');

  return (
    <HeroCard
      graphic={<Logo width={56} />}
      footer={
        <>
          {accessLevel === 'free' && (
            <Button label="Upgrade" icon={Sparkles} onPress={openPaywall} />
          )}
          {accessLevel === 'unverified' && (
            <Button label="Connect to confirm your plan" onPress={openPaywall} />
          )}
        </>
      }
    >
      <Text variant="heading" color="onHero">
        {accessLevel === 'free' ? 'Free plan' : 'Full access'}
      </Text>
      {accessLevel === 'full' && planDetails.length > 0 && (
        <Text variant="footnote" color="onHeroMuted">
          {planDetails.join(' · ')}
        </Text>
      )}
      <Text variant="footnote" color="onHeroMuted" numberOfLines={1} ellipsizeMode="middle">
        {email}
      </Text>
    </HeroCard>
  );
}
