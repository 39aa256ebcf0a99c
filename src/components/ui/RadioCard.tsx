import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface RadioCardProps {
  title: string;
  description?: string;
  /** A short value beside the title, such as a price. */
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({ title, description, detail, isSelected, onPress }: RadioCardProps) {
  const styles = useThemedStyles();

  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={() => onPress()}
      style={styles.card}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon icon={Check} size={16} color="onPrimary" strokeWidth={2.25} />}
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text weight="semibold">{title}</Text>
          {detail ? <Text weight="semibold">{detail}</Text> : null}
        </View>
        {description ? (
          <Text variant="footnote" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
    </TouchableCard>
  );
}

export function RadioGroup({ label, children }: { label: string; children: ReactNode }) {
  const styles = useThemedStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', padding: spacing.md },
  indicator: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceMuted,
  },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { flex: 1, gap: 2, paddingTop: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  group: { gap: spacing.sm },
}));
