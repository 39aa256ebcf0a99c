import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/features/billing/hooks/use-access';
import { useModuleProgress } from '@/features/progress/hooks/use-module-progress';
import { formatCount } from '@/lib/format';

/** Offers the module's next, locked question once all of its free ones are answered. */
export function LockedNextButton({ moduleId }: { moduleId: string }) {
  const { hasFullAccess } = useAccess();
  const progress = useModuleProgress().data?.find(({ id }) => id === moduleId);
  if (hasFullAccess || !progress) return null;

  const lockedCount = progress.questionCount - progress.openCount;
  if (lockedCount === 0 || progress.answeredCount < progress.openCount) return null;

  return (
    <>
      <Text variant="footnote" color="textMuted" align="center">
        {formatCount(lockedCount, 'more question')} with full access
      </Text>
      <Button
        label="Unlock next question"
        variant="secondary"
        icon={Lock}
        onPress={() => router.push('/paywall')}
      />
    </>
  );
}
