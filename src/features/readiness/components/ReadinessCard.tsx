import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Banner } from '@/components/ui/Banner';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/features/billing/hooks/use-access';
import { usePassLinePercent } from '@/features/progress/hooks/use-pass-line';
import { calculatePercent } from '@/lib/format';
import { spacing } from '@/theme/tokens';

import { RangeBar } from './RangeBar';
import { useReadiness } from '../hooks/use-readiness';
import { describeEstimate, describeShortfall, formatScoreRange } from '../utils/describe-readiness';

export function ReadinessCard() {
  const query = useReadiness();
  const passLinePercent = usePassLinePercent();
  const { accessLevel } = useAccess();

  if (query.isPending) return <Skeleton blockHeights={[140]} />;
  if (query.isError) {
    return (
      <Banner
        message="Your readiness didn’t load."
        action={{ label: 'Reload', onPress: query.refetch }}
      />
    );
  }

  const { estimate, total, remainingCount } = query.data;
  const requiredCount = total.attemptCount + remainingCount;
  const value = estimate
    ? formatScoreRange(estimate.range)
    : `${total.attemptCount} of ${requiredCount}`;
  const message = estimate
    ? `Estimated score on Eupnea’s questions. ${describeEstimate(estimate, passLinePercent)}.`
    : describeShortfall(query.data, accessLevel);

  return (
    <TouchableCard
      aria-label={`Readiness: ${value}. ${message}`}
      onPress={() => router.navigate('/readiness')}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="heading">Readiness</Text>
          <Text variant="stem" weight="bold" color={estimate ? 'text' : 'textMuted'}>
            {value}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </View>
      {estimate ? (
        <RangeBar range={estimate.range} />
      ) : (
        <ProgressBar
          label="Progress toward an estimate"
          percent={calculatePercent(total.attemptCount, requiredCount)}
        />
      )}
      <Text variant="footnote" color="textMuted">
        {message}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
