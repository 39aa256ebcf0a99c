import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { defineStyles, useTheme } from '@/theme/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primaryText',
  text: 'primaryText',
  danger: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps) {
  const styles = useThemedStyles();
  const { colors } = useTheme();
  const isIconVisible = !useIsLargeText() && !isLoading;
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && isIconVisible && <Icon icon={icon} color={color} />}
      <Text color={color} weight="semibold" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong },
  text: { minHeight: MIN_TARGET_SIZE },
  danger: { backgroundColor: colors.dangerSoft },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
