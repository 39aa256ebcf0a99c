import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { RangeBar } from './RangeBar';
import { formatScoreRange } from '../utils/describe-readiness';
import type { Estimate } from '../utils/readiness';

export function PartEstimates({ parts }: Pick<Estimate, 'parts'>) {
  if (parts.length === 0) return null;

  return (
    <Section title="Each part must reach the line">
      <Card>
        {parts.map(({ name, range }) => (
          <View key={name} style={styles.part}>
            <View style={styles.labels}>
              <Text variant="callout">{name}</Text>
              <Text variant="callout" weight="semibold">
                {formatScoreRange(range)}
              </Text>
            </View>
            <RangeBar range={range} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  part: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
