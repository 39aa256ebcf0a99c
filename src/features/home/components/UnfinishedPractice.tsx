import { useDailyChallenge } from '@/features/daily-challenge/hooks/use-daily-challenge';
import { ResumePracticeCard } from '@/features/practice/components/ResumePracticeCard';

/** Offers the unfinished session, unless it is today's challenge, which has a row of its own. */
export function UnfinishedPractice() {
  const { data: challenge, isPending } = useDailyChallenge();
  return isPending ? null : <ResumePracticeCard excludedSessionId={challenge?.sessionId} />;
}
