import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { DailyChallengeRow } from '@/features/daily-challenge/components/DailyChallengeRow';
import { ResumeExamCard } from '@/features/exam/components/ResumeExamCard';
import { ReadinessCard } from '@/features/readiness/components/ReadinessCard';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useClock } from '@/lib/use-clock';

import { AccuracyTrendCard } from '../components/AccuracyTrendCard';
import { MilestonesCard } from '../components/MilestonesCard';
import { ReviewRow } from '../components/ReviewRow';
import { StreakButton } from '../components/StreakButton';
import { TodayHero } from '../components/TodayHero';
import { UnfinishedPractice } from '../components/UnfinishedPractice';
import { WeakestModulesCard } from '../components/WeakestModulesCard';
import { useDashboard } from '../hooks/use-dashboard';
import { getGreeting } from '../utils/greeting';

export function HomeScreen() {
  const greeting = useClock(getGreeting);
  const query = useDashboard();

  if (!query.isSuccess) {
    return (
      <Screen header={<Header variant="tab" title={greeting} />}>
        <QueryFallback query={query} blockHeights={[200, 128, 190, 160]} />
      </Screen>
    );
  }
  const { today, plan, goal, streak, trend, weakestModules, milestones } = query.data;
  const hasStudied = streak.longest > 0;

  return (
    <Screen
      header={
        <Header variant="tab" title={greeting} accessory={<StreakButton streak={streak} />} />
      }
    >
      <SyncBanner />
      <ResumeExamCard />
      <TodayHero goal={goal} plan={plan} today={today} />
      <UnfinishedPractice />
      <ListGroup>
        <DailyChallengeRow />
        <ReviewRow />
      </ListGroup>
      <AccuracyTrendCard trend={trend} hasStudied={hasStudied} />
      {hasStudied && <WeakestModulesCard modules={weakestModules} />}
      {hasStudied && <ReadinessCard />}
      <MilestonesCard milestones={milestones} />
    </Screen>
  );
}
