import BellOff from 'lucide-react-native/icons/bell-off';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useRuntime } from '@/store/runtime-context';

import { useNotificationPermission } from '../hooks/use-notification-permission';

export function PermissionPrompt({ hasReminders }: { hasReminders: boolean }) {
  const { notifications } = useRuntime().services;
  const { permission, requestPermission } = useNotificationPermission();

  const isDenied = permission === 'denied';
  // The settings sync between phones, but each phone grants its own permission.
  const needsRequest = permission === 'requestable' && hasReminders;
  if (!isDenied && !needsRequest) return null;

  return (
    <ListGroup>
      <ListRow
        icon={BellOff}
        tone={hasReminders ? 'danger' : 'neutral'}
        title={isDenied ? 'Open system settings' : 'Allow notifications'}
        subtitle="Reminders can’t reach this phone"
        onPress={isDenied ? notifications.openSystemSettings : requestPermission}
      />
    </ListGroup>
  );
}
