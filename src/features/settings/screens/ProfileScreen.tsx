import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { RemindersSection } from '@/features/reminders/components/RemindersSection';

import { AccountSection } from '../components/AccountSection';
import { PlanCard } from '../components/PlanCard';
import { StudyPlanSection } from '../components/StudyPlanSection';

export function ProfileScreen() {
  return (
    <Screen header={<Header variant="tab" title="Profile" />}>
      <PlanCard />
      <StudyPlanSection />
      <RemindersSection />
      <AccountSection />
    </Screen>
  );
}
