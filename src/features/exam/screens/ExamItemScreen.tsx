import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { QuestionActions } from '@/features/questions/components/QuestionActions';
import { QuestionView } from '@/features/questions/components/QuestionView';
import { goBack } from '@/lib/navigation';

import { ExamReviewLoader } from '../components/ExamReviewLoader';
import type { QuestionItem } from '../db/exam-queries';
import { filterItems, ITEM_FILTERS } from '../utils/exam-items';

/** One question of a finished exam. Previous and Next stay within the review list's filter. */
export function ExamItemScreen() {
  return <ExamReviewLoader>{(items) => <ItemReview items={items} />}</ExamReviewLoader>;
}

function ItemReview({ items }: { items: QuestionItem[] }) {
  const params = useLocalSearchParams<{ itemIndex: string; filter?: string }>();
  const scrollViewRef = useRef<ScrollView>(null);

  const item = items[Number(params.itemIndex)];
  if (!item) return <NotFoundScreen />;

  const filter = ITEM_FILTERS.find((value) => value === params.filter) ?? 'all';
  const indexes = filterItems(items, filter).map(({ index }) => index);
  const previousIndex = indexes.filter((index) => index < item.index).at(-1);
  const nextIndex = indexes.find((index) => index > item.index);

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <Header
          title={`Question ${item.index + 1}`}
          actions={<QuestionActions questionId={item.questionId} />}
        />
      }
      footer={
        <ButtonRow>
          <Button
            label="Previous"
            variant="secondary"
            isDisabled={previousIndex === undefined}
            onPress={() => router.setParams({ itemIndex: previousIndex })}
          />
          {nextIndex === undefined ? (
            <Button label="Done" onPress={goBack} />
          ) : (
            <Button label="Next" onPress={() => router.setParams({ itemIndex: nextIndex })} />
          )}
        </ButtonRow>
      }
    >
      <QuestionView
        key={item.questionId}
        question={item.question}
        answer={item.answer}
        scrollViewRef={scrollViewRef}
      />
    </Screen>
  );
}
