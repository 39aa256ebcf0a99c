import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { QUICK_10_REQUEST, useStartPractice } from '@/features/practice/hooks/use-start-practice';
import { formatInteger } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import type { Dashboard } from '../db/dashboard';
import {
  describeCountdown,
  describeDay,
  describeGoalProgress,
  explainRaisedTarget,
} from '../utils/today-summary';

const MIN_WIDTH_FOR_LARGE_TITLE = 360;

export function TodayHero({ goal, plan, today }: Pick<Dashboard, 'goal' | 'plan' | 'today'>) {
  const startPractice = useStartPractice();
  const isCompact = useIsCompact(MIN_WIDTH_FOR_LARGE_TITLE);

  const { answeredCount, target } = goal;
  const { caption, title } = describeCountdown(plan.examDate, today) ?? describeDay(goal, today);
  const explanation = explainRaisedTarget(goal, plan.dailyGoal);

  return (
    <HeroCard
      graphic={
        <ProgressRing
          progress={answeredCount / target}
          value={formatInteger(answeredCount)}
          caption={`of ${formatInteger(target)}`}
          accessibilityLabel={`Today’s goal: ${answeredCount} of ${target} questions`}
        />
      }
      footer={
        <>
          {explanation !== null && (
            <View style={styles.explanation}>
              <Icon icon={TrendingUp} size={18} color="onHeroMuted" />
              <Text variant="caption" color="onHeroMuted" style={styles.explanationText}>
                {explanation}
              </Text>
            </View>
          )}
          <Button label="Quick 10" icon={Zap} onPress={() => startPractice(QUICK_10_REQUEST)} />
        </>
      }
    >
      <Text variant="footnote" color="onHeroMuted">
        {caption}
      </Text>
      <Text variant={isCompact ? 'heading' : 'title'} color="onHero">
        {title}
      </Text>
      <Text variant="footnote" color="onHeroMuted">
        {describeGoalProgress(goal)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  explanationText: { flex: 1 },
});
