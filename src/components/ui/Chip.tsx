import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps) {
  const styles = useThemedStyles();

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="footnote" weight="semibold" color={isSelected ? 'primaryText' : 'textMuted'}>
        {label}
      </Text>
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
