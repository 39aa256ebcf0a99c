import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import type { CardFlip } from '../hooks/use-card-flip';

const PERSPECTIVE = 1600;

interface FlipCardProps {
  flip: CardFlip;
  /** The text of the visible face. */
  label: string;
  front: ReactNode;
  back: ReactNode;
}

export function FlipCard({ flip, label, front, back }: FlipCardProps) {
  const styles = useThemedStyles();

  return (
    <GestureDetector gesture={flip.gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityHint="Flips the card"
        accessibilityActions={[{ name: 'activate', label: 'Flip card' }]}
        onAccessibilityAction={flip.flipCard}
        // On iOS a double tap calls this handler, and not the activate action.
        onAccessibilityTap={flip.flipCard}
        style={styles.card}
      >
        <CardFace halfTurns={flip.halfTurns}>{front}</CardFace>
        <CardFace halfTurns={flip.halfTurns} isBack>
          {back}
        </CardFace>
      </View>
    </GestureDetector>
  );
}

interface CardFaceProps {
  halfTurns: SharedValue<number>;
  isBack?: boolean;
  children: ReactNode;
}

function CardFace({ halfTurns, isBack = false, children }: CardFaceProps) {
  const styles = useThemedStyles();
  const rotationStyle = useAnimatedStyle(() => {
    const angle = (halfTurns.get() + (isBack ? 1 : 0)) * Math.PI;
    return {
      opacity: Math.cos(angle) > 0 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle}rad` }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.face, isBack && styles.back, rotationStyle]}>
      {children}
    </Animated.View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  card: { flexGrow: 1, flexDirection: 'row' },
  face: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The faces overlap without leaving the layout flow, so the card is as tall as the taller one.
  back: { marginLeft: '-100%' },
}));
