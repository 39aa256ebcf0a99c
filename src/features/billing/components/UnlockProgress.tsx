import { useStore } from 'zustand';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { LungsIllustration } from '@/components/illustrations/LungsIllustration';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { readContentCursor } from '@/features/content/db/content-queries';
import { useAccount } from '@/store/account-context';
import { useLocalQuery } from '@/store/local-data-hooks';

/** The bar starts here, because the response arrives before any progress can be measured. */
const INITIAL_PERCENT = 15;

const MESSAGES = {
  downloading: 'Downloading everything, so that you can study offline…',
  failed: 'The download didn’t finish. Check your connection and try again.',
  complete: 'Everything is on this phone and ready, even offline.',
};

/** Follows the download of the full bank after access is gained. */
export function UnlockProgress({ onContinue }: { onContinue: () => void }) {
  const { contentSync } = useAccount();
  const { isRunning, progress, error } = useStore(contentSync.statusStore);
  const { data: cursor } = useLocalQuery(['contentCursor'], readContentCursor);

  const incompleteState = error && !isRunning ? 'failed' : 'downloading';
  const state = cursor?.hasFullAccess ? 'complete' : incompleteState;

  return (
    <Screen
      footer={
        <>
          {state === 'failed' && <Button label="Try again" onPress={contentSync.runNow} />}
          <Button
            label="Continue"
            variant={state === 'complete' ? 'primary' : 'secondary'}
            onPress={onContinue}
          />
        </>
      }
    >
      <StatusMessage
        illustration={<LungsIllustration width={240} />}
        title="You have full access"
        message={MESSAGES[state]}
      >
        {state === 'downloading' && (
          <ProgressBar
            label="Download"
            percent={INITIAL_PERCENT + (100 - INITIAL_PERCENT) * progress}
          />
        )}
      </StatusMessage>
    </Screen>
  );
}
