import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/lib/use-announcement';
import { spacing } from '@/theme/tokens';

import type { Formula } from '../utils/formula';
import { appendUnit, type Solution } from '../utils/solve-formula';

export function ResultCard({ formula, solution }: { formula: Formula; solution: Solution | null }) {
  const { equation, unit } = formula;
  const resultLabel = solution && `Result: ${appendUnit(solution.resultText, unit)}`;
  useAnnouncement(resultLabel);

  return (
    <HeroCard graphic={null}>
      <Text variant="callout" weight="medium" color="onHeroMuted">
        {equation}
      </Text>
      <View
        accessible
        role="status"
        aria-label={resultLabel ?? 'No result yet'}
        style={styles.result}
      >
        <Text variant="metric" color={solution ? 'onHero' : 'onHeroMuted'} style={styles.value}>
          {solution ? `= ${solution.resultText}` : '= ?'}
        </Text>
        <Text weight="semibold" color="onHeroMuted">
          {unit}
        </Text>
      </View>
      {solution?.remark ? (
        <Text variant="footnote" color="onHeroMuted">
          {solution.remark}
        </Text>
      ) : null}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  value: { fontSize: 34, lineHeight: 44 },
});
