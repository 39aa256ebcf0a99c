import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';

import { TrendChart } from '@/components/charts/TrendChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePassLinePercent } from '@/features/progress/hooks/use-pass-line';
import { type AccuracyTrend, TREND_DAY_COUNT } from '@/features/progress/utils/accuracy-trend';
import { formatCount, formatPercent } from '@/lib/format';
import { spacing } from '@/theme/tokens';

import { CardHeader } from './CardHeader';
import { TrendIllustration } from './TrendIllustration';

const TITLE = `${TREND_DAY_COUNT}-day accuracy`;

interface AccuracyTrendCardProps {
  trend: AccuracyTrend | null;
  /** Whether any answer exists, however old. */
  hasStudied: boolean;
}

export function AccuracyTrendCard({ trend, hasStudied }: AccuracyTrendCardProps) {
  const passLinePercent = usePassLinePercent();

  if (!trend) {
    return (
      <Card>
        <CardHeader title={TITLE} />
        <View style={styles.emptyState}>
          <TrendIllustration />
          <Text variant="callout" color="textMuted" align="center">
            {hasStudied
              ? 'Answer a practice question to start a new trend.'
              : 'Answer your first question to see trends.'}
          </Text>
        </View>
      </Card>
    );
  }

  return (
    <Card>
      <CardHeader title={TITLE}>
        <WeeklyChangeBadge change={trend.weeklyChange} />
        <Text variant="heading">{formatPercent(trend.overallPercent)}</Text>
      </CardHeader>
      <TrendChart title="Accuracy by day" points={trend.points} passLinePercent={passLinePercent} />
      {trend.activeDayCount === 1 && (
        <Text variant="footnote" color="textMuted">
          Your first point. Each study day adds one.
        </Text>
      )}
    </Card>
  );
}

function WeeklyChangeBadge({ change }: { change: number | null }) {
  if (!change) return null;

  const isUp = change > 0;
  const pointCount = Math.abs(change);
  return (
    <View
      accessible
      role="img"
      aria-label={`${isUp ? 'Up' : 'Down'} ${formatCount(pointCount, 'point')} this week`}
    >
      <Badge
        label={`${pointCount} this week`}
        tone={isUp ? 'success' : 'warning'}
        icon={isUp ? ArrowUp : ArrowDown}
      />
    </View>
  );
}

const styles = StyleSheet.create({ emptyState: { alignItems: 'center', gap: spacing.sm } });
