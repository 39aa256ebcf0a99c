import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

/** Most reads finish within this delay, and then no skeleton flashes. */
const APPEARANCE_DELAY_MS = 120;

export function Skeleton({ blockHeights = [128, 64, 64, 64] }: { blockHeights?: number[] }) {
  const styles = useThemedStyles();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      style={styles.stack}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  stack: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
}));
