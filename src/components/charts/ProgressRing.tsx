import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';

const SIZE = 100;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  value: string;
  caption?: string;
  accessibilityLabel: string;
}

/** A ring for a `HeroCard`. */
export function ProgressRing({ progress, value, caption, accessibilityLabel }: ProgressRingProps) {
  const { colors } = useTheme();
  const drawnProgress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - drawnProgress.get()),
  }));

  useEffect(() => {
    drawnProgress.set(withTiming(Math.min(Math.max(progress, 0), 1), { duration: 500 }));
  }, [drawnProgress, progress]);

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.heroTrack} />
          {progress > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant="metric" color="onHero" maxFontSizeMultiplier={1} style={styles.value}>
        {value}
      </Text>
      {caption ? (
        <Text variant="footnote" color="onHeroMuted" maxFontSizeMultiplier={1.1}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  value: { fontSize: 24, lineHeight: 28 },
});
