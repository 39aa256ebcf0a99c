import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function ActiveExamMessage() {
  return (
    <StatusMessage
      illustration={<IconIllustration icon={Timer} />}
      title="This one is in your exam"
      message="It opens here again when you finish, so your score stays true."
      action={{ label: 'Go to your exam', onPress: () => router.dismissTo('/exam') }}
    />
  );
}
