import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** Signals the result of an answer by touch and to a screen reader. */
export function announceAnswerResult(isCorrect: boolean, correctAnswer: string): void {
  void notificationAsync(
    isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
  AccessibilityInfo.announceForAccessibility(
    isCorrect ? 'Correct' : `Incorrect. The answer is ${correctAnswer}`,
  );
}
