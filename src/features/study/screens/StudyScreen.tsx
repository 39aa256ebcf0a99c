import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useAccess } from '@/features/billing/hooks/use-access';
import { MissingContent } from '@/features/content/components/MissingContent';
import { useModuleProgress } from '@/features/progress/hooks/use-module-progress';
import { SyncBanner } from '@/features/sync/components/SyncBanner';

import { ModuleList } from '../components/ModuleList';
import { StudyShortcuts } from '../components/StudyShortcuts';

export function StudyScreen() {
  return (
    <Screen
      header={
        <Header
          variant="tab"
          title="Study"
          actions={
            <IconButton
              icon={Search}
              label="Browse questions"
              onPress={() => router.navigate('/questions')}
            />
          }
        />
      }
    >
      <SyncBanner />
      <StudyShortcuts />
      <Modules />
    </Screen>
  );
}

function Modules() {
  const { hasFullAccess } = useAccess();
  const query = useModuleProgress();

  if (!query.isSuccess) return <QueryFallback query={query} blockHeights={[188, 312]} />;
  if (query.data.length === 0) return <MissingContent itemName="questions" />;
  if (hasFullAccess) return <ModuleList title="Modules" modules={query.data} />;

  return (
    <>
      <ModuleList
        title="Free modules"
        modules={query.data.filter(({ freeCount }) => freeCount > 0)}
      />
      <ModuleList
        title="With full access"
        isLocked
        modules={query.data.filter(({ freeCount }) => freeCount === 0)}
      />
    </>
  );
}
