import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import type { GoalResult } from '../utils/evaluate-challenge';

export function GoalList({ results }: { results: GoalResult[] }) {
  const isCompact = useIsCompact();

  return (
    <Card style={styles.card}>
      {results.map(({ label, valueText, isMet }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${isMet ? 'met' : `not met, now ${valueText}`}`}
          style={styles.row}
        >
          <Icon icon={isMet ? CircleCheck : CircleDashed} color={isMet ? 'success' : 'textMuted'} />
          <View style={[styles.fill, !isCompact && styles.row]}>
            <Text variant="footnote" style={!isCompact && styles.fill}>
              {label}
            </Text>
            <Text
              variant="footnote"
              weight="semibold"
              color={isMet ? 'success' : 'textMuted'}
              style={styles.value}
            >
              {valueText}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
