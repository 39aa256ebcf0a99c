import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAccess } from '@/features/billing/hooks/use-access';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readCardTitle } from '../db/question-queries';

export function ReferenceLink({ cardId }: { cardId: string }) {
  const { hasFullAccess } = useAccess();
  const { data: title } = useLocalQuery(['cardTitle', cardId], (db) => readCardTitle(db, cardId));
  if (!title) return null;

  return (
    <ListGroup>
      <ListRow
        icon={BookOpen}
        title="Read more"
        subtitle={title}
        isLocked={!hasFullAccess}
        onPress={() => router.navigate(`/library/${cardId}`)}
      />
    </ListGroup>
  );
}
