import { router } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Header } from '@/components/navigation/Header';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { MissingContent } from '@/features/content/components/MissingContent';
import { getModuleIcon } from '@/features/content/components/module-icons';
import { useToday } from '@/lib/use-clock';
import { useLocalQuery } from '@/store/local-data-hooks';

import { DueCardsHero } from '../components/DueCardsHero';
import { readDeckListings } from '../db/decks';
import { describeDeck, summarizeDeck } from '../utils/deck-summary';

export function DeckListScreen() {
  return (
    <Screen header={<Header title="Flashcards" />}>
      <DeckList />
    </Screen>
  );
}

function DeckList() {
  const today = useToday();
  const query = useLocalQuery(['deckListings'], readDeckListings);

  if (!query.isSuccess) return <QueryFallback query={query} blockHeights={[132, 440]} />;
  if (query.data.length === 0) return <MissingContent itemName="flashcards" />;

  const allCards = query.data.flatMap((deck) => deck.cards);
  return (
    <>
      <DueCardsHero summary={summarizeDeck(allCards, today)} today={today} />
      <Section title="Decks">
        <ListGroup>
          {query.data.map(({ moduleId, title, cards }) => {
            const summary = summarizeDeck(cards, today);
            return (
              <ListRow
                key={moduleId}
                icon={getModuleIcon(moduleId)}
                title={title}
                subtitle={describeDeck(summary, today)}
                badge={
                  summary.dueCount > 0 && <Badge tone="primary" label={`${summary.dueCount} due`} />
                }
                onPress={() => router.navigate(`/flashcards/${moduleId}`)}
              />
            );
          })}
        </ListGroup>
      </Section>
    </>
  );
}
