import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} strokeWidth={2.25} />}
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
