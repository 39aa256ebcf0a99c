import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { formatCount } from '@/lib/format';
import { useLocalQuery } from '@/store/local-data-hooks';
import { useIsLargeText } from '@/theme/use-is-large-text';

import type { PracticeItem } from '../db/practice-sessions';
import { readCandidates } from '../db/question-pool';
import { useMatchCounts } from '../hooks/use-match-counts';

/**
 * Offers the module's next, locked question once all of its free ones are answered. It is disabled,
 * not absent, until `item` is answered, so that the answer does not change the footer's height.
 */
export function LockedNextButton({ moduleId, item }: { moduleId: string; item: PracticeItem }) {
  const isLargeText = useIsLargeText();
  const scope = useQuestionScope();
  const filters = { moduleIds: [moduleId] };
  const lockedCount = useMatchCounts(filters).data?.lockedCount ?? 0;
  const { data: candidates } = useLocalQuery(
    ['candidates', scope, filters],
    (db) => readCandidates(db, scope, filters),
    { enabled: lockedCount > 0 },
  );

  const areOthersAnswered = candidates?.every(
    ({ id, lastAnsweredAt }) => id === item.question.id || lastAnsweredAt !== null,
  );
  if (lockedCount === 0 || !areOthersAnswered) return null;

  return (
    <>
      {!isLargeText && (
        <Text variant="footnote" color="textMuted" align="center">
          {formatCount(lockedCount, 'more question')} with full access
        </Text>
      )}
      <Button
        label="Unlock next question"
        variant="secondary"
        icon={Lock}
        isDisabled={!item.answer}
        onPress={() => router.push('/paywall')}
      />
    </>
  );
}
