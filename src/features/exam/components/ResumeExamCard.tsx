import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useClock } from '@/lib/use-clock';

import { useExamInProgress } from '../hooks/use-exam-in-progress';
import { calculateRemainingMs } from '../utils/exam-timing';
import { formatDuration } from '../utils/format-time';

/** Renders nothing unless an exam is in progress. */
export function ResumeExamCard() {
  const { data: exam } = useExamInProgress();
  const timeText = useClock((now) =>
    exam?.endsAt ? `${formatDuration(calculateRemainingMs(exam.endsAt, now))} left` : 'Untimed',
  );
  if (!exam) return null;

  return (
    <ListGroup>
      <ListRow
        icon={Timer}
        tone="warning"
        title="Resume your exam"
        subtitle={`${exam.answeredCount} of ${exam.length} answered · ${timeText}`}
        onPress={() => router.navigate(`/exams/${exam.id}`)}
      />
    </ListGroup>
  );
}
