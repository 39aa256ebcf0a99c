import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MilestoneMedal } from '@/features/progress/components/MilestoneMedal';
import type { MilestoneStatus } from '@/features/progress/utils/milestones';
import { spacing } from '@/theme/tokens';

import { CardHeader } from './CardHeader';

export function MilestonesCard({ milestones }: { milestones: MilestoneStatus[] }) {
  const earned = milestones.filter(({ earnedAt }) => earnedAt !== null);
  const unearned = milestones.filter(({ earnedAt }) => earnedAt === null);

  return (
    <TouchableCard onPress={() => router.navigate('/milestones')}>
      <CardHeader title="Milestones">
        <Text variant="footnote" color="textMuted">
          {earned.length} of {milestones.length}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </CardHeader>
      <View style={styles.medals}>
        {[...earned, ...unearned].map((milestone) => (
          <MilestoneMedal key={milestone.code} milestone={milestone} />
        ))}
      </View>
      <Text variant="footnote" color="textMuted">
        {earned.length > 0
          ? earned.map(({ title }) => title).join(' · ')
          : 'A few questions a day will earn your first.'}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  medals: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
