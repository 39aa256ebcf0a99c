import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Text } from '@/components/ui/Text';

import { FlashcardView } from './FlashcardView';
import type { Flashcard } from '../db/decks';
import { useCardFlip } from '../hooks/use-card-flip';
import type { FlashcardRating } from '../utils/schedule';

interface CardReviewProps {
  header: ReactNode;
  card: Flashcard;
  onRate: (rating: FlashcardRating) => void;
}

/** One showing of a card. Give each a new `key`, so that it starts on the front. */
export function CardReview({ header, card, onRate }: CardReviewProps) {
  const [isBackVisible, setIsBackVisible] = useState(false);
  const [hasFlipped, setHasFlipped] = useState(false);
  const flip = useCardFlip((isFlippedToBack) => {
    setIsBackVisible(isFlippedToBack);
    setHasFlipped(true);
  });

  const footer = (
    <DoubleTapGuard key={String(hasFlipped)}>
      {hasFlipped ? (
        <ButtonRow>
          <Button
            label="Again"
            variant="secondary"
            icon={RotateCcw}
            onPress={() => onRate('again')}
          />
          <Button label="Knew it" icon={Check} onPress={() => onRate('knew')} />
        </ButtonRow>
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
