import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOffline } from '@/lib/connectivity';
import { formatCount } from '@/lib/format';
import { useAccount } from '@/store/account-context';

import { CHALLENGE_TITLE, useDailyChallenge, useOpenChallenge } from '../hooks/use-daily-challenge';

const ROW_PROPS = { title: CHALLENGE_TITLE, icon: CalendarCheck, tone: 'warning' } as const;

export function DailyChallengeRow() {
  const { data: challenge, isPending } = useDailyChallenge();
  const openChallenge = useOpenChallenge();

  if (isPending) return <ListRow {...ROW_PROPS} subtitle="New every day" />;
  if (!challenge) return <UnavailableRow />;

  const { questionIds, answeredCount, correctCount, isFinished } = challenge;
  const rowProps = { ...ROW_PROPS, onPress: () => openChallenge(challenge) };

  if (isFinished) {
    return (
      <ListRow
        {...rowProps}
        subtitle={`${correctCount} of ${questionIds.length} correct`}
        badge={<Badge label="Done" tone="success" icon={Check} />}
      />
    );
  }
  if (answeredCount > 0) {
    return (
      <ListRow
        {...rowProps}
        subtitle={`${answeredCount} of ${questionIds.length} answered`}
        badge={<Badge label="Resume" tone="primary" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={`${formatCount(questionIds.length, 'question')}, new every day`}
    />
  );
}

function UnavailableRow() {
  const { contentSync } = useAccount();
  const isDownloading = useStore(contentSync.statusStore, (status) => status.isRunning);
  const isOffline = useIsOffline();

  if (isOffline) {
    return <ListRow {...ROW_PROPS} tone="neutral" subtitle="Connect to get today’s questions" />;
  }
  if (isDownloading) return <ListRow {...ROW_PROPS} subtitle="Getting today’s questions…" />;

  return (
    <ListRow
      {...ROW_PROPS}
      tone="neutral"
      subtitle="Not here yet. Tap to check again."
      trailing={<Icon icon={CloudDownload} size={18} />}
      onPress={contentSync.runNow}
    />
  );
}
