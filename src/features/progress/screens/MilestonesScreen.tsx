import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';

import { MilestoneList } from '../components/MilestoneList';
import { StreakHero } from '../components/StreakHero';
import { StudyCalendar } from '../components/StudyCalendar';
import { useMilestoneOverview } from '../hooks/use-milestone-overview';

export function MilestonesScreen() {
  const query = useMilestoneOverview();
  const header = <Header title="Milestones" />;

  if (!query.isSuccess) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} blockHeights={[108, 300, 240]} />
      </Screen>
    );
  }
  const { today, activeDates, streak, metrics, milestones } = query.data;

  return (
    <Screen header={header}>
      <StreakHero streak={streak} />
      <StudyCalendar activeDates={activeDates} today={today} />
      <MilestoneList
        title="Still to earn"
        milestones={milestones.filter(({ earnedAt }) => earnedAt === null)}
        metrics={metrics}
        currentStreak={streak.current}
      />
      <MilestoneList
        title="Earned"
        milestones={milestones.filter(({ earnedAt }) => earnedAt !== null)}
        metrics={metrics}
        currentStreak={streak.current}
      />
    </Screen>
  );
}
