import { useLocalSearchParams } from 'expo-router';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { HeroCard } from '@/components/ui/HeroCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { AccessGate } from '@/features/billing/components/AccessGate';
import { MissingContent } from '@/features/content/components/MissingContent';
import type { ModuleProgress } from '@/features/progress/db/module-progress';
import { useModuleProgress } from '@/features/progress/hooks/use-module-progress';
import { calculatePercent, formatPercent } from '@/lib/format';

import { PracticeSetup } from '../components/PracticeSetup';

export function ModuleSetupScreen() {
  const { moduleId } = useLocalSearchParams<{ moduleId: string }>();
  const query = useModuleProgress();

  if (!query.isSuccess) {
    return (
      <Screen header={<Header title="Practice" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const progress = query.data.find(({ id }) => id === moduleId);
  if (!progress) return <NotFoundScreen />;

  return (
    <AccessGate isFree={progress.freeCount > 0}>
      {progress.openCount > 0 ? (
        <PracticeSetup
          title={progress.name}
          moduleId={moduleId}
          baseFilters={{ moduleIds: [moduleId] }}
        >
          <ModuleSummary progress={progress} />
        </PracticeSetup>
      ) : (
        <Screen header={<Header title={progress.name} />}>
          <MissingContent itemName="questions" />
        </Screen>
      )}
    </AccessGate>
  );
}

function ModuleSummary({ progress }: { progress: ModuleProgress }) {
  const { answeredCount, openCount, answerCount, correctCount } = progress;

  return (
    <HeroCard
      graphic={
        <ProgressRing
          progress={answeredCount / openCount}
          value={String(answeredCount)}
          caption={`of ${openCount}`}
          accessibilityLabel={`${answeredCount} of ${openCount} answered`}
        />
      }
    >
      <Text variant="heading" color="onHero">
        {answerCount > 0
          ? `${formatPercent(calculatePercent(correctCount, answerCount))} accuracy`
          : 'Ready when you are'}
      </Text>
      <Text variant="footnote" color="onHeroMuted">
        New questions come first, then any you missed.
      </Text>
    </HeroCard>
  );
}
