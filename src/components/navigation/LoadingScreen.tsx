import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

export function LoadingScreen() {
  return (
    <Screen>
      <Skeleton blockHeights={[40, 190, 126, 160]} />
    </Screen>
  );
}
