import CreditCard from 'lucide-react-native/icons/credit-card';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { useDeleteAccount } from '../hooks/use-delete-account';
import { getAuthErrorMessage } from '../utils/auth-error-messages';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { deleteAccount, isDeleting, error } = useDeleteAccount();

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="textMuted">
        This erases your answers, exams, notes, bookmarks and streak from our server and this phone.
        It can’t be undone.
      </Text>
      <Banner
        icon={CreditCard}
        message="This doesn’t cancel a subscription. Cancel it separately in the App Store or Google Play."
      />
      {error && <Banner tone="danger" message={getAuthErrorMessage(error)} />}
      <Button
        label="Delete forever"
        variant="danger"
        isLoading={isDeleting}
        onPress={deleteAccount}
      />
      <Button
        label="Keep my account"
        variant="secondary"
        isDisabled={isDeleting}
        onPress={onClose}
      />
    </Sheet>
  );
}
