import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function CrashScreen({ retry }: { retry: () => void }) {
  return (
    <Screen>
      <StatusMessage
        illustration={<IconIllustration icon={TriangleAlert} />}
        title="Something went wrong"
        message="Your answers are saved. Try again, or restart Eupnea if this keeps happening."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
