import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Section } from '@/components/layout/Section';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { formatLongDate } from '@/lib/dates';
import { calculatePercent } from '@/lib/format';
import { spacing } from '@/theme/tokens';

import { MilestoneMedal } from './MilestoneMedal';
import {
  describeMilestoneProgress,
  type MilestoneMetrics,
  type MilestoneStatus,
} from '../utils/milestones';

interface MilestoneListProps {
  title: string;
  milestones: MilestoneStatus[];
  metrics: MilestoneMetrics;
  currentStreak: number;
}

export function MilestoneList({ title, milestones, metrics, currentStreak }: MilestoneListProps) {
  if (milestones.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {milestones.map((milestone) => (
          <MilestoneRow
            key={milestone.code}
            milestone={milestone}
            {...describeMilestoneProgress(milestone, metrics, currentStreak)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface MilestoneRowProps {
  milestone: MilestoneStatus;
  value: number;
  description: string;
}

function MilestoneRow({ milestone, value, description }: MilestoneRowProps) {
  const { title, threshold, earnedAt } = milestone;

  return (
    <View style={styles.row}>
      <MilestoneMedal milestone={milestone} />
      <View style={styles.details}>
        <View>
          <Text weight="medium">{title}</Text>
          <Text variant="footnote" color="textMuted">
            {earnedAt ? formatLongDate(earnedAt) : description}
          </Text>
        </View>
        {earnedAt === null && (
          <ProgressBar label={title} percent={calculatePercent(value, threshold)} />
        )}
      </View>
      {earnedAt !== null && <Icon icon={CircleCheck} color="success" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  details: { flex: 1, gap: spacing.sm },
});
