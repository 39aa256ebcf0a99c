import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { Text } from './Text';

interface Reading {
  label: string;
  value: string;
  unit?: string;
  color: ColorName;
  isMuted?: boolean;
  accessibilityLabel: string;
}

/** Clinical values side by side, as on a bedside monitor. */
export function ReadingPanel({ readings }: { readings: Reading[] }) {
  const styles = useThemedStyles();
  const hasTwoColumns = useIsLargeText() && readings.length % 2 === 0;

  return (
    <View style={styles.panel}>
      {readings.map(({ label, value, unit, color, isMuted, accessibilityLabel }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={accessibilityLabel}
          style={[styles.cell, hasTwoColumns && styles.halfWidthCell]}
        >
          <Text variant="footnote" color="onMonitorMuted">
            {label}
          </Text>
          <Text
            variant="metric"
            color={isMuted ? 'onMonitorMuted' : color}
            style={[styles.value, isMuted && styles.mutedValue]}
          >
            {value}
          </Text>
          {unit ? (
            <Text variant="caption" color="onMonitorMuted">
              {unit}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.monitorGrid,
    backgroundColor: colors.monitor,
  },
  cell: { flexGrow: 1, alignItems: 'center' },
  halfWidthCell: { minWidth: '48%' },
  value: { fontSize: 20, lineHeight: 26 },
  mutedValue: { fontWeight: '400' },
}));
