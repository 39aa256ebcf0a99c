import { View, type ViewProps } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  const styles = useThemedStyles();
  return <View {...props} style={[styles.card, style]} />;
}

export function TouchableCard({
  isSelected,
  style,
  ...props
}: TouchableProps & { isSelected?: boolean }) {
  const styles = useThemedStyles();
  return <Touchable {...props} style={[styles.card, isSelected && styles.selected, style]} />;
}

const useThemedStyles = defineStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
