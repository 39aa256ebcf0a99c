import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { announceOutcome } from '@/lib/answer-feedback';
import { defineStyles } from '@/theme/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';

import type { Celebration } from '../utils/celebration';

const DURATION_MS = 3500;
const ICONS = { milestone: Trophy, goal: PartyPopper };
/** Keeps the banner within the header's height at any text size. */
const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2, adjustsFontSizeToFit: true };

interface CelebrationBannerProps {
  celebration: Celebration;
  onDismiss: () => void;
}

/** Lies over the header, clear of its Back button, so it hides no option and no footer. */
export function CelebrationBanner({ celebration, onDismiss }: CelebrationBannerProps) {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const { kind, title, detail } = celebration;
  const announcement = `${title}: ${detail}`;

  useEffect(() => {
    announceOutcome('Success', announcement);
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcement, onDismiss]);

  return (
    <Animated.View
      entering={FadeInUp.duration(220)}
      exiting={FadeOutUp.duration(180)}
      style={[styles.container, { top: insets.top + spacing.xs }]}
    >
      <Touchable aria-label={`${announcement}. Dismiss`} onPress={onDismiss} style={styles.banner}>
        <Animated.View entering={ZoomIn.delay(120).duration(260)} style={styles.medal}>
          <Icon icon={ICONS[kind]} color="onPrimary" />
        </Animated.View>
        <View style={styles.text}>
          <Text variant="footnote" weight="bold" color="onHero" {...TEXT_LIMITS}>
            {title}
          </Text>
          <Text variant="caption" color="onHeroMuted" {...TEXT_LIMITS}>
            {detail}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  container: {
    pointerEvents: 'box-none',
    position: 'absolute',
    left: MIN_TARGET_SIZE + spacing.xs,
    right: MIN_TARGET_SIZE + spacing.xs,
    alignItems: 'center',
  },
  banner: {
    width: '100%',
    maxWidth: 360,
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.heroEnd,
  },
  medal: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
  text: { flex: 1 },
}));
