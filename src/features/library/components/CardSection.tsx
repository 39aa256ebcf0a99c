import { router } from 'expo-router';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { getCategoryIcon } from './card-categories';
import type { ReferenceCard } from '../db/reference-cards';

interface CardSectionProps {
  title: string;
  cards: Pick<ReferenceCard, 'id' | 'title' | 'category' | 'summary'>[];
  hasSummaries?: boolean;
  navigation?: 'navigate' | 'replace';
}

export function CardSection({
  title,
  cards,
  hasSummaries,
  navigation = 'navigate',
}: CardSectionProps) {
  return (
    <Section title={title}>
      <ListGroup>
        {cards.map((card) => (
          <ListRow
            key={card.id}
            icon={getCategoryIcon(card.category)}
            title={card.title}
            subtitle={hasSummaries && card.summary ? card.summary : undefined}
            onPress={() => router[navigation](`/library/${card.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
