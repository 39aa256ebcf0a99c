import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { AccessGate } from '@/features/billing/components/AccessGate';
import { MissingContent } from '@/features/content/components/MissingContent';
import { useHasLoadedFreshData } from '@/lib/use-has-loaded-fresh-data';
import { useLocalQuery } from '@/store/local-data-hooks';

import { ScenarioPlayer } from '../components/ScenarioPlayer';
import { readScenario } from '../db/scenario-queries';

export function ScenarioScreen() {
  const { scenarioId } = useLocalSearchParams<{ scenarioId: string }>();
  const query = useLocalQuery(['scenario', scenarioId], (db) => readScenario(db, scenarioId));
  const hasLoaded = useHasLoadedFreshData(query);

  if (!hasLoaded) {
    return (
      <Screen header={<Header variant="close" title="Scenario" />}>
        <QueryFallback query={query} blockHeights={[70, 180, 52, 52, 52, 52]} />
      </Screen>
    );
  }
  const scenario = query.data;
  if (!scenario) return <NotFoundScreen />;

  return (
    <AccessGate key={scenario.id} isFree={scenario.isFree}>
      {scenario.steps.length > 0 ? (
        <ScenarioPlayer latestScenario={scenario} />
      ) : (
        <Screen header={<Header variant="close" title={scenario.title} />}>
          <MissingContent itemName="scenarios" />
        </Screen>
      )}
    </AccessGate>
  );
}
