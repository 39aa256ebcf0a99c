import { useDailyChallenge } from '@/features/daily-challenge/hooks/use-daily-challenge';
import { ResumePracticeCard } from '@/features/practice/components/ResumePracticeCard';
import { readUnfinishedSession } from '@/features/practice/db/practice-sessions';
import { useLocalQuery } from '@/store/local-data-hooks';

/** Offers the unfinished session, unless it is today's challenge, which has a row of its own. */
export function UnfinishedPractice() {
  const { data: session } = useLocalQuery(['unfinishedPractice'], readUnfinishedSession);
  const { data: challenge, isPending } = useDailyChallenge();

  if (isPending || session?.id === challenge?.sessionId) return null;
  return <ResumePracticeCard />;
}
