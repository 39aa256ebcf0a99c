import { useLocalSearchParams } from 'expo-router';
import Library from 'lucide-react-native/icons/library';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { ScreenIntro } from '@/components/layout/ScreenIntro';
import { Header } from '@/components/navigation/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { MissingContent } from '@/features/content/components/MissingContent';
import { goBack } from '@/lib/navigation';
import { useLocalQuery } from '@/store/local-data-hooks';

import { CardSection } from '../components/CardSection';
import { MarkdownView } from '../components/MarkdownView';
import { readReferenceCard, type ReferenceCard } from '../db/reference-cards';

/** One library card or tip. */
export function ReferenceCardScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const query = useLocalQuery(['referenceCard', cardId], (db) => readReferenceCard(db, cardId));

  return (
    <Screen header={<Header title={query.data?.category ?? 'Library'} />}>
      {query.isSuccess ? <CardArticle card={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

function CardArticle({ card }: { card: ReferenceCard | null }) {
  // NotFoundScreen leads to Home, which would close the question that linked here.
  if (!card) {
    return (
      <StatusMessage
        illustration={<IconIllustration icon={Library} />}
        title="We couldn’t find that card"
        message="It may have been replaced by a newer one."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  if (card.body === null) return <MissingContent itemName="reference cards" />;

  return (
    <>
      <ScreenIntro title={card.title} message={card.summary ?? ''} />
      <MarkdownView source={card.body} />
      {card.nextCard && (
        <CardSection title="Read next" cards={[card.nextCard]} hasSummaries navigation="replace" />
      )}
    </>
  );
}
