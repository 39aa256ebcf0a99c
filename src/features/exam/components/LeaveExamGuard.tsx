import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

/** While it is mounted, the close button, Android Back and the iOS swipe ask before leaving. */
export function LeaveExamGuard({ isTimed }: { isTimed: boolean }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));

  function leaveExam(action: NavigationAction) {
    setPendingAction(null);
    navigation.dispatch(action);
  }

  if (!pendingAction) return null;

  return (
    <ConfirmationSheet
      title="Leave this exam?"
      message={
        isTimed
          ? 'Your answers are saved, but the clock keeps running while you’re away.'
          : 'Your answers are saved. Come back whenever you’re ready.'
      }
      action={{ label: 'Leave for now', onPress: () => leaveExam(pendingAction) }}
      cancelLabel="Keep going"
      onClose={() => setPendingAction(null)}
    />
  );
}
