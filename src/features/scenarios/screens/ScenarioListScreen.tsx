import { ProgressRing } from '@/components/charts/ProgressRing';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { HeroCard } from '@/components/ui/HeroCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { AccessGate } from '@/features/billing/components/AccessGate';
import { useAccess } from '@/features/billing/hooks/use-access';
import { MissingContent } from '@/features/content/components/MissingContent';
import { useLocalQuery } from '@/store/local-data-hooks';

import { ScenarioSection } from '../components/ScenarioSection';
import { readScenarioListings, type ScenarioListing } from '../db/scenario-queries';
import { groupScenarios } from '../utils/scenario-groups';

export function ScenarioListScreen() {
  const query = useLocalQuery(['scenarioListings'], readScenarioListings);
  const header = <Header title="Scenarios" />;

  if (!query.isSuccess) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} blockHeights={[132, 440]} />
      </Screen>
    );
  }

  return (
    <AccessGate isFree={query.data.some((scenario) => scenario.isFree)}>
      <Screen header={header}>
        <ScenarioList scenarios={query.data} />
      </Screen>
    </AccessGate>
  );
}

function ScenarioList({ scenarios }: { scenarios: ScenarioListing[] }) {
  const { hasFullAccess } = useAccess();
  if (scenarios.length === 0) return <MissingContent itemName="scenarios" />;

  const completedCount = scenarios.filter((scenario) => scenario.bestAttempt).length;
  return (
    <>
      <HeroCard
        graphic={
          <ProgressRing
            progress={completedCount / scenarios.length}
            value={String(completedCount)}
            caption={`of ${scenarios.length}`}
            accessibilityLabel={`${completedCount} of ${scenarios.length} completed`}
          />
        }
      >
        <Text variant="heading" color="onHero">
          You make the call
        </Text>
        <Text variant="footnote" color="onHeroMuted">
          Follow one patient. Each choice earns or costs up to 2 points.
        </Text>
      </HeroCard>
      {groupScenarios(scenarios, hasFullAccess).map((group) => (
        <ScenarioSection key={group.title} {...group} />
      ))}
    </>
  );
}
