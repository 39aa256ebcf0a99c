import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/store/toast-store';
import { defineStyles } from '@/theme/theme';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsScreenReaderEnabled } from './use-is-screen-reader-enabled';

const TOAST_DURATION_MS = 5000;
/** Leaves time to move a screen reader's focus to the action. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;
/** Clears the tab bar and a screen's footer, at a font scale of 1. */
const BOTTOM_OFFSET = 92;

export function ToastHost() {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const { fontScale } = useWindowDimensions();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const durationMs =
    toast?.action && isScreenReaderEnabled ? SCREEN_READER_ACTION_DURATION_MS : TOAST_DURATION_MS;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  if (!toast) return null;

  function handleActionPress() {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET * fontScale }]}>
      <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
        <Text variant="callout" color="onHero" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <Text variant="callout" weight="bold" color="onHeroMuted">
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  container: {
    pointerEvents: 'box-none',
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.heroStart,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
