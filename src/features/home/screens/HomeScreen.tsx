import Zap from 'lucide-react-native/icons/zap';

import { ChecklistIllustration } from '@/components/illustrations/ChecklistIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { ResumePracticeCard } from '@/features/practice/components/ResumePracticeCard';
import { QUICK_10_REQUEST, useStartPractice } from '@/features/practice/hooks/use-start-practice';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useClock } from '@/lib/use-clock';

import { getGreeting } from '../utils/greeting';

export function HomeScreen() {
  const greeting = useClock(getGreeting);
  const startPractice = useStartPractice();

  return (
    <Screen header={<Header variant="tab" title={greeting} />}>
      <SyncBanner />
      <ResumePracticeCard />
      <StatusMessage
        illustration={<ChecklistIllustration />}
        title="Ready when you are"
        message="Answer your first question to see trends."
        action={{ label: 'Quick 10', icon: Zap, onPress: () => startPractice(QUICK_10_REQUEST) }}
      />
    </Screen>
  );
}
