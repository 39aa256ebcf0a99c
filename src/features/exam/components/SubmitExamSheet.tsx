import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { formatCount } from '@/lib/format';
import { useLocalMutation } from '@/store/local-data-hooks';

import { submitExam } from '../db/exam-lifecycle';
import type { Exam } from '../db/exam-queries';
import { filterItems } from '../utils/exam-items';

export function SubmitExamSheet({ exam, onClose }: { exam: Exam; onClose: () => void }) {
  const submission = useLocalMutation(submitExam);

  const unansweredCount = filterItems(exam.items, 'unanswered').length;
  const flaggedCount = filterItems(exam.items, 'flagged').length;
  const flaggedText = flaggedCount > 0 ? formatCount(flaggedCount, 'is', 'are') : 'none are';
  const message =
    unansweredCount > 0
      ? `${formatCount(unansweredCount, 'question is', 'questions are')} unanswered and ${flaggedText} flagged. Unanswered questions count as wrong.`
      : `Every question is answered and ${flaggedText} flagged. You can’t change an answer after this.`;

  return (
    <ConfirmationSheet
      title="Submit your exam?"
      message={message}
      action={{
        label: 'Submit and see results',
        isLoading: submission.isPending,
        onPress: () => submission.mutate(exam.id),
      }}
      cancelLabel="Keep working"
      onClose={onClose}
    />
  );
}
