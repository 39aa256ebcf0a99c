import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import type { StreakSummary } from '../utils/streak';

function getPrompt({ current, isActiveToday }: StreakSummary): string {
  if (isActiveToday) return 'You’ve studied today';
  return current > 0 ? 'One answer today keeps it going' : 'One answer is all it takes';
}

export function StreakHero({ streak }: { streak: StreakSummary }) {
  const styles = useThemedStyles();
  const { current, longest, isActiveToday } = streak;

  return (
    <HeroCard
      graphic={
        <View style={styles.flame}>
          <Icon icon={Flame} size={32} color="accent" fill={isActiveToday ? 'accent' : undefined} />
        </View>
      }
      footer={
        !isActiveToday && <Button label="Study now" onPress={() => router.dismissTo('/study')} />
      }
    >
      <Text variant="footnote" color="onHeroMuted">
        {getPrompt(streak)}
      </Text>
      <Text variant="title" color="onHero">
        {current > 0 ? `${current}-day streak` : 'Start a streak'}
      </Text>
      {longest > 0 && (
        <Text variant="footnote" color="onHeroMuted">
          Longest streak: {formatCount(longest, 'day')}
        </Text>
      )}
    </HeroCard>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  flame: {
    width: 56,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.heroTrack,
  },
}));
