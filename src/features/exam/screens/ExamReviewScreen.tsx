import { router } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { VirtualListGroup } from '@/components/ui/VirtualListGroup';
import { getAnswerStatus, QuestionRow } from '@/features/questions/components/QuestionRow';

import { EmptyFilterMessage } from '../components/EmptyFilterMessage';
import { ExamReviewLoader } from '../components/ExamReviewLoader';
import {
  filterItems,
  ITEM_FILTER_LABELS,
  ITEM_FILTERS,
  type ItemFilter,
} from '../utils/exam-items';

export function ExamReviewScreen() {
  const [filter, setFilter] = useState<ItemFilter>('all');

  return (
    <ExamReviewLoader>
      {(items, examId) => (
        <Screen layout="fixed" header={<Header title="Review answers" />}>
          <VirtualListGroup
            header={
              <ChipGroup label="Show">
                {ITEM_FILTERS.map((value) => (
                  <Chip
                    key={value}
                    role="radio"
                    label={`${ITEM_FILTER_LABELS[value]} ${filterItems(items, value).length}`}
                    isSelected={value === filter}
                    onPress={() => setFilter(value)}
                  />
                ))}
              </ChipGroup>
            }
            items={filterItems(items, filter)}
            getKey={(item) => item.questionId}
            renderRow={({ index, question, answer, isFlagged }) => (
              <QuestionRow
                stem={question.stem}
                caption={`Question ${index + 1} · ${question.moduleName}`}
                statuses={
                  isFlagged ? [getAnswerStatus(answer), 'flagged'] : [getAnswerStatus(answer)]
                }
                onPress={() => router.navigate(`/exams/${examId}/review/${index}?filter=${filter}`)}
              />
            )}
            emptyState={<EmptyFilterMessage filter={filter} />}
          />
        </Screen>
      )}
    </ExamReviewLoader>
  );
}
