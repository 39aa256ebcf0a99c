import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** Signals `outcome` by touch, and reads `message` to a screen reader. */
export function announceOutcome(
  outcome: keyof typeof NotificationFeedbackType,
  message: string,
): void {
  void notificationAsync(NotificationFeedbackType[outcome]);
  AccessibilityInfo.announceForAccessibility(message);
}

export function announceAnswerResult(isCorrect: boolean, correctAnswer: string): void {
  if (isCorrect) announceOutcome('Success', 'Correct');
  else announceOutcome('Error', `Incorrect. The answer is ${correctAnswer}`);
}
