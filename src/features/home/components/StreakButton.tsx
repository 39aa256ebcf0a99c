import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StreakSummary } from '@/features/progress/utils/streak';
import { formatCount } from '@/lib/format';
import { defineStyles } from '@/theme/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

const MIN_WIDTH_FOR_UNIT = 360;

export function StreakButton({ streak }: { streak: StreakSummary }) {
  const styles = useThemedStyles();
  const isCompact = useIsCompact(MIN_WIDTH_FOR_UNIT);
  const duration = formatCount(streak.current, 'day');

  return (
    <Touchable
      aria-label={`Streak: ${duration}`}
      onPress={() => router.navigate('/milestones')}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon
          icon={Flame}
          size={18}
          color="warning"
          fill={streak.isActiveToday ? 'accent' : undefined}
        />
        <Text variant="callout" weight="semibold" color="warning" maxFontSizeMultiplier={1.3}>
          {isCompact ? streak.current : duration}
        </Text>
      </View>
    </Touchable>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSoft,
  },
}));
