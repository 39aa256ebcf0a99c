import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readUnfinishedSession } from '../db/practice-sessions';

export function ResumePracticeCard({ excludedSessionId }: { excludedSessionId?: string }) {
  const { data: session } = useLocalQuery(['unfinishedPractice', excludedSessionId], (db) =>
    readUnfinishedSession(db, excludedSessionId),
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
