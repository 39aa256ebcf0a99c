import { router } from 'expo-router';

import { DIFFICULTY_LABELS } from '@/lib/labels';

import { QuestionRow, type QuestionRowProps, type QuestionStatus } from './QuestionRow';
import type { QuestionSummary } from '../db/question-summaries';

function getStatuses(summary: QuestionSummary): QuestionStatus[] {
  if (summary.isLocked) return ['locked'];

  const statuses: QuestionStatus[] = [];
  if (summary.isLastCorrect !== null) statuses.push(summary.isLastCorrect ? 'correct' : 'missed');
  if (summary.isBookmarked) statuses.push('bookmarked');
  if (summary.hasNote) statuses.push('noted');
  return statuses;
}

interface QuestionSummaryRowProps extends Pick<QuestionRowProps, 'excerpt' | 'detail'> {
  summary: QuestionSummary;
}

/** A row of the bank, which opens its question on its own. */
export function QuestionSummaryRow({ summary, ...props }: QuestionSummaryRowProps) {
  return (
    <QuestionRow
      {...props}
      stem={summary.stem}
      caption={`${summary.moduleName} · ${DIFFICULTY_LABELS[summary.difficulty]}`}
      statuses={getStatuses(summary)}
      onPress={() => router.navigate(`/questions/${summary.id}`)}
    />
  );
}
