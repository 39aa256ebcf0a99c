import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation } from '@/store/local-data-hooks';

import { saveReview } from '../db/review-log';
import type { FlashcardRating } from '../utils/schedule';

export interface RatingCallbacks {
  /** Called as soon as the rating is stored. */
  onCommit: (rating: FlashcardRating) => void;
  /** Called once the deck has been read again, unless the buttons have unmounted. */
  onRefresh: (rating: FlashcardRating) => void;
}

export function RatingButtons({
  flashcardId,
  onCommit,
  onRefresh,
}: RatingCallbacks & { flashcardId: string }) {
  const submitReview = useExclusiveMutate(
    useLocalMutation(saveReview, ({ rating }) => onCommit(rating)),
  );

  function rateCard(rating: FlashcardRating) {
    void selectionAsync();
    submitReview({ flashcardId, rating }, { onSuccess: () => onRefresh(rating) });
  }

  return (
    <ButtonRow>
      <Button
        label="Again"
        variant="secondary"
        icon={RotateCcw}
        onPress={() => rateCard('again')}
      />
      <Button label="Knew it" icon={Check} onPress={() => rateCard('knew')} />
    </ButtonRow>
  );
}
