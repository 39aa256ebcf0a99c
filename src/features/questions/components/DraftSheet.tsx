import { usePreventRemove } from 'expo-router/react-navigation';
import { type ComponentProps, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Sheet } from '@/components/ui/Sheet';

interface DraftSheetProps extends Omit<ComponentProps<typeof Sheet>, 'canSwipeToClose'> {
  hasUnsavedText: boolean;
}

/** A sheet that asks for confirmation before closing, or leaving the screen, discards typed text. */
export function DraftSheet({ hasUnsavedText, onClose, ...props }: DraftSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  usePreventRemove(hasUnsavedText, confirmDiscard);

  return (
    <>
      <Sheet
        {...props}
        canSwipeToClose={!hasUnsavedText}
        onClose={hasUnsavedText ? confirmDiscard : onClose}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Discard your changes?"
          message="What you just wrote hasn’t been saved."
          action={{ label: 'Discard', variant: 'danger', onPress: onClose }}
          cancelLabel="Keep writing"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
