import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  action: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  action,
  cancelLabel = 'Cancel',
  onClose,
}: ConfirmationSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      <Button {...action} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
