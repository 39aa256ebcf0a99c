import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { LiveText } from './LiveText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'warning', icon = CircleAlert, action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <LiveText role="alert" variant="footnote" color={foreground} style={styles.message}>
        {message}
      </LiveText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="footnote" weight="bold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
