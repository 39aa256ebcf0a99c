import Search from 'lucide-react-native/icons/search';
import { memo, useDeferredValue, useState } from 'react';

import type { ReferenceCardKind } from '@/api/types';
import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { MissingContent } from '@/features/content/components/MissingContent';
import { formatCount } from '@/lib/format';
import { useLocalQuery } from '@/store/local-data-hooks';

import { listCategories } from './card-categories';
import { CardSection } from './CardSection';
import { readCardListings } from '../db/reference-cards';
import { type CardListing, searchCards } from '../utils/search-cards';

interface CardCatalogProps {
  kind: ReferenceCardKind;
  /** A plural noun, such as "tips". */
  itemName: string;
}

/** The cards of one kind by category, under a search field. */
export function CardCatalog({ kind, itemName }: CardCatalogProps) {
  const query = useLocalQuery(['cardListings', kind], (db) => readCardListings(db, kind));
  const [searchQuery, setSearchQuery] = useState('');
  const deferredSearchQuery = useDeferredValue(searchQuery.trim());

  if (!query.isSuccess) return <QueryFallback query={query} blockHeights={[52, 250, 250]} />;
  if (query.data.length === 0) return <MissingContent itemName={itemName} />;

  return (
    <>
      <SearchField label={`Search ${itemName}`} value={searchQuery} onChangeText={setSearchQuery} />
      <CardSections
        cards={query.data}
        searchQuery={deferredSearchQuery}
        onSearch={setSearchQuery}
      />
    </>
  );
}

interface CardSectionsProps {
  cards: CardListing[];
  searchQuery: string;
  onSearch: (searchQuery: string) => void;
}

const CardSections = memo(function CardSections({
  cards,
  searchQuery,
  onSearch,
}: CardSectionsProps) {
  if (searchQuery === '') {
    return listCategories(cards).map((category) => (
      <CardSection
        key={category}
        title={category}
        cards={cards.filter((card) => card.category === category)}
      />
    ));
  }

  const matches = searchCards(cards, searchQuery);
  if (matches.length > 0)
    return (
      <CardSection title={formatCount(matches.length, 'result')} cards={matches} hasSummaries />
    );

  return (
    <StatusMessage
      illustration={<IconIllustration icon={Search} />}
      title="Nothing matches"
      message="Check the spelling, or try fewer words."
      action={{ label: 'Show all', variant: 'secondary', onPress: () => onSearch('') }}
    />
  );
});
