import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { SyncBanner } from '@/features/sync/components/SyncBanner';

export function ExamSetupScreen() {
  return (
    <Screen header={<Header variant="tab" title="Exam" />}>
      <SyncBanner />
    </Screen>
  );
}
