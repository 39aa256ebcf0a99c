import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { formatLongDate } from '@/lib/dates';
import { formatCount, formatPercent } from '@/lib/format';
import { TRACK_LABELS } from '@/lib/labels';

import type { ExamSummary } from '../utils/exam-summary';

export function PastExamRow({ exam }: { exam: ExamSummary }) {
  const description = `${formatCount(exam.length, 'question')} · ${TRACK_LABELS[exam.track]}`;

  return (
    <ListRow
      title={formatLongDate(exam.startedAt)}
      subtitle={exam.status === 'expired' ? `${description}\nTime ran out` : description}
      // The tone implies no verdict: a combined exam can pass overall and still fail in one part.
      badge={
        exam.scorePct === null ? (
          <Badge label="Abandoned" />
        ) : (
          <Badge tone="primary" label={formatPercent(exam.scorePct)} />
        )
      }
      onPress={() => router.navigate(`/exams/${exam.id}/results`)}
    />
  );
}
