import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { MissingContent } from '@/features/content/components/MissingContent';
import { useHasLoadedFreshData } from '@/lib/use-has-loaded-fresh-data';
import { useLocalQuery } from '@/store/local-data-hooks';

import { DeckPlayer } from '../components/DeckPlayer';
import { readDueDeck, readModuleDeck } from '../db/decks';

/** The deck of the route's module or, without a `moduleId`, of everything due. */
export function DeckScreen() {
  const { moduleId } = useLocalSearchParams<{ moduleId?: string }>();
  const query = useLocalQuery(['deck', moduleId], (db) =>
    moduleId ? readModuleDeck(db, moduleId) : readDueDeck(db),
  );
  const hasLoaded = useHasLoadedFreshData(query);
  const header = <Header variant="close" title="Flashcards" />;

  if (!hasLoaded) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} blockHeights={[440]} />
      </Screen>
    );
  }
  if (!query.data) return <NotFoundScreen />;
  if (moduleId && query.data.cards.length === 0) {
    return (
      <Screen header={header}>
        <MissingContent itemName="flashcards" />
      </Screen>
    );
  }

  return <DeckPlayer key={moduleId} deck={query.data} />;
}
