import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function NotFoundScreen() {
  return (
    <Screen>
      <StatusMessage
        illustration={<IconIllustration icon={Compass} />}
        title="We couldn’t find that"
        message="The link may be out of date."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
