import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAccess } from '@/features/billing/hooks/use-access';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readUnfinishedSession } from '../db/practice-sessions';

export function ResumePracticeCard({ excludedSessionId }: { excludedSessionId?: string }) {
  const { hasFullAccess } = useAccess();
  const { data: session } = useLocalQuery(
    ['unfinishedPractice', hasFullAccess, excludedSessionId],
    (db) => readUnfinishedSession(db, hasFullAccess, excludedSessionId),
  );
  if (!session) return null;

  return (
    <ListGroup>
      <ListRow
        icon={Play}
        title={`Continue ${session.title}`}
        subtitle={`${session.answeredCount} of ${session.questionIds.length} answered`}
        onPress={() => router.push(`/practice/${session.id}`)}
      />
    </ListGroup>
  );
}
