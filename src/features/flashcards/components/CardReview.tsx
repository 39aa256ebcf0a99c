import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Text } from '@/components/ui/Text';

import { FlashcardView } from './FlashcardView';
import { RatingButtons, type RatingCallbacks } from './RatingButtons';
import type { Flashcard } from '../db/decks';
import { useCardFlip } from '../hooks/use-card-flip';

interface CardReviewProps extends RatingCallbacks {
  header: ReactNode;
  card: Flashcard;
}

/** One showing of a card. Give each a new `key`, so that it starts on the front. */
export function CardReview({ header, card, ...ratingCallbacks }: CardReviewProps) {
  const [isBackVisible, setIsBackVisible] = useState(false);
  const [hasFlipped, setHasFlipped] = useState(false);
  const flip = useCardFlip((isFlippedToBack) => {
    setIsBackVisible(isFlippedToBack);
    setHasFlipped(true);
  });

  const footer = (
    <DoubleTapGuard key={String(hasFlipped)}>
      {hasFlipped ? (
        <RatingButtons flashcardId={card.id} {...ratingCallbacks} />
      ) : (
        <Button label="Show answer" onPress={flip.flipCard} />
      )}
    </DoubleTapGuard>
  );

  return (
    <Screen header={header} footer={footer}>
      <FlashcardView card={card} flip={flip} isBackVisible={isBackVisible} />
      <Text aria-hidden variant="footnote" color="textMuted" align="center">
        Swipe or tap to flip
      </Text>
    </Screen>
  );
}
