import { router } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Badge } from '@/components/ui/Badge';
import { VirtualListGroup } from '@/components/ui/VirtualListGroup';
import { getAnswerStatus, QuestionRow } from '@/features/questions/components/QuestionRow';

import { EmptyFilterMessage } from '../components/EmptyFilterMessage';
import { ExamReviewLoader } from '../components/ExamReviewLoader';
import { ItemFilterControl } from '../components/ItemFilterControl';
import type { QuestionItem } from '../db/exam-queries';
import { filterItems, ITEM_FILTERS, type ItemFilter } from '../utils/exam-items';

export function ExamReviewScreen() {
  return (
    <ExamReviewLoader>
      {(items, examId) => <ItemList items={items} examId={examId} />}
    </ExamReviewLoader>
  );
}

function ItemList({ items, examId }: { items: QuestionItem[]; examId: string }) {
  const [filter, setFilter] = useState<ItemFilter>('all');
  const visibleItems = filterItems(items, filter);

  return (
    <Screen
      layout="fixed"
      header={
        <Header
          title="Review answers"
          accessory={<Badge label={`${visibleItems.length} of ${items.length}`} />}
        />
      }
    >
      <VirtualListGroup
        header={<ItemFilterControl filters={ITEM_FILTERS} value={filter} onChange={setFilter} />}
        items={visibleItems}
        getKey={(item) => item.questionId}
        renderRow={({ index, question, answer, isFlagged }) => (
          <QuestionRow
            stem={question.stem}
            caption={`Question ${index + 1} · ${question.moduleName}`}
            statuses={isFlagged ? [getAnswerStatus(answer), 'flagged'] : [getAnswerStatus(answer)]}
            onPress={() => router.navigate(`/exams/${examId}/review/${index}?filter=${filter}`)}
          />
        )}
        emptyState={<EmptyFilterMessage filter={filter} />}
      />
    </Screen>
  );
}
