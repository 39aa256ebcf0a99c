import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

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
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isLargeText && <Icon icon={icon} color={foreground} />}
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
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
  content: { flex: 1, alignItems: 'flex-start' },
  inlineContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  message: { flexShrink: 1, maxWidth: '100%', paddingVertical: 10 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
