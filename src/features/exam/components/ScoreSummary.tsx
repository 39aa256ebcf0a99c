import { ProgressRing } from '@/components/charts/ProgressRing';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/format';
import { TRACK_LABELS } from '@/lib/labels';

import type { Exam } from '../db/exam-queries';
import { calculateTimeUsedMs } from '../utils/exam-timing';
import { formatDuration } from '../utils/format-time';
import { type ExamScores, getExamHeadline } from '../utils/score-exam';

export function ScoreSummary({ exam, scores }: { exam: Exam; scores: ExamScores }) {
  const { percent, correctCount, questionCount } = scores.overall;
  const scoreText = formatPercent(percent);
  const answerTimestamps = exam.items.flatMap(({ answer }) => answer?.answeredAt ?? []);

  return (
    <HeroCard
      graphic={
        <ProgressRing
          progress={percent / 100}
          value={scoreText}
          accessibilityLabel={`Score: ${scoreText}`}
        />
      }
    >
      <Text variant="heading" color="onHero">
        {getExamHeadline(scores)}
      </Text>
      <Text variant="footnote" color="onHeroMuted">
        {correctCount} of {questionCount} correct
      </Text>
      <Text variant="footnote" color="onHeroMuted">
        {formatDuration(calculateTimeUsedMs(exam, answerTimestamps))} · {TRACK_LABELS[exam.track]}
      </Text>
    </HeroCard>
  );
}
