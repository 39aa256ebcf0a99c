import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import type { ScenarioOption } from '../utils/decisions';
import { describePoints, formatSignedPoints } from '../utils/scores';

function getPointsTone(points: number): Tone {
  if (points === 0) return 'neutral';
  return points > 0 ? 'success' : 'danger';
}

/** An option with its points and feedback, under a `caption` such as "Your choice". */
export function OptionFeedback({ caption, option }: { caption: string; option: ScenarioOption }) {
  const { text, points, feedback } = option;

  return (
    <View
      accessible
      role="group"
      aria-label={`${caption}: ${text}. ${describePoints(points)}. ${feedback}`}
      style={styles.container}
    >
      <View style={styles.captionRow}>
        <Text variant="caption" weight="medium" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
        <Badge label={formatSignedPoints(points)} tone={getPointsTone(points)} />
      </View>
      <Text variant="callout" weight="semibold">
        {text}
      </Text>
      <Text variant="footnote" color="textMuted">
        {feedback}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1 },
});
