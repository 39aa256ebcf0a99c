import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAccess } from '@/features/billing/hooks/use-access';
import { SyncBanner } from '@/features/sync/components/SyncBanner';

import { ExamSetup } from '../components/ExamSetup';
import { ResumeExamCard } from '../components/ResumeExamCard';
import { SimulatorOverview } from '../components/SimulatorOverview';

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
    <Screen
      header={header}
      footer={
        <Button
          label={accessLevel === 'unverified' ? 'Confirm your plan' : 'Unlock the simulator'}
          icon={Lock}
          onPress={() => router.navigate('/paywall')}
        />
      }
    >
      <SyncBanner />
      <ResumeExamCard />
      <SimulatorOverview />
    </Screen>
  );
}
