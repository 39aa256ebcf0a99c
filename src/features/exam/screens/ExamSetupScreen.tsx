import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Timer from 'lucide-react-native/icons/timer';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAccess } from '@/features/billing/hooks/use-access';
import { SyncBanner } from '@/features/sync/components/SyncBanner';

import { ExamSetup } from '../components/ExamSetup';
import { ResumeExamCard } from '../components/ResumeExamCard';

export function ExamSetupScreen() {
  const { accessLevel, hasFullAccess } = useAccess();
  const header = (
    <Header
      variant="tab"
      title="Exam"
      actions={
        <IconButton
          icon={RotateCcwClock}
          label="Past exams"
          onPress={() => router.navigate('/exams')}
        />
      }
    />
  );

  if (hasFullAccess) return <ExamSetup header={header} />;

  return (
    <Screen header={header}>
      <SyncBanner />
      <ResumeExamCard />
      <StatusMessage
        illustration={<IconIllustration icon={Timer} />}
        title="Rehearse exam day"
        message="Take full-length timed exams, see where you stand against the pass line, and review every answer."
        action={{
          label: accessLevel === 'unverified' ? 'Confirm your plan' : 'Unlock the simulator',
          icon: Lock,
          onPress: () => router.navigate('/paywall'),
        }}
      />
    </Screen>
  );
}
