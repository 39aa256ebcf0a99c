import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  trailingIcon?: LucideIcon;
}

export function Chip({ label, isSelected, onPress, role = 'checkbox', trailingIcon }: ChipProps) {
  const styles = useThemedStyles();
  const color = isSelected ? 'primaryText' : 'textMuted';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="footnote" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  const styles = useThemedStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    // A pill radius would cut into a label that wraps.
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
