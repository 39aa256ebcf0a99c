import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const FLIP_DURATION_MS = 280;
/** Distances are in points, and the velocity is in points per second. */
const TOUCH_SLOP = 12;
const DRAG_DISTANCE_PER_HALF_TURN = 280;
const MIN_SWIPE_DISTANCE = 56;
const MIN_SWIPE_VELOCITY = 500;

/** Flips a card on a tap or a horizontal swipe. The gesture and the animation run on the UI thread. */
export function useCardFlip(onFlip: (isBackVisible: boolean) => void) {
  // Both count half turns, so the back is visible at odd values.
  const halfTurns = useSharedValue(0);
  const targetHalfTurns = useSharedValue(0);

  function rotateCard(halfTurnOffset: number) {
    'worklet';
    const target = targetHalfTurns.get() + halfTurnOffset;
    targetHalfTurns.set(target);
    halfTurns.set(withTiming(target, { duration: FLIP_DURATION_MS }));
    if (halfTurnOffset !== 0) scheduleOnRN(onFlip, target % 2 !== 0);
  }

  const swipe = Gesture.Pan()
    .withTestId('flashcard-swipe')
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .onUpdate(({ translationX }) => {
      const dragOffset = translationX / DRAG_DISTANCE_PER_HALF_TURN;
      halfTurns.set(targetHalfTurns.get() + Math.min(Math.max(dragOffset, -1), 1));
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const isSwipe =
        Math.abs(translationX) >= MIN_SWIPE_DISTANCE || Math.abs(velocityX) >= MIN_SWIPE_VELOCITY;
      rotateCard(isSuccessful && isSwipe ? Math.sign(translationX) : 0);
    });

  const tap = Gesture.Tap()
    .withTestId('flashcard-tap')
    .maxDistance(TOUCH_SLOP)
    .onStart(() => rotateCard(1));

  return { halfTurns, gesture: Gesture.Race(swipe, tap), flipCard: () => rotateCard(1) };
}

export type CardFlip = ReturnType<typeof useCardFlip>;
