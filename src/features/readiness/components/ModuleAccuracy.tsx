import { router } from 'expo-router';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getModuleIcon } from '@/features/content/components/module-icons';
import { AccuracyBadge } from '@/features/progress/components/AccuracyBadge';

import type { ModuleCounts } from '../utils/attempt-counts';
import { rankModules } from '../utils/rank-modules';

export function ModuleAccuracy({ modules }: { modules: ModuleCounts[] }) {
  const rankedModules = rankModules(modules);
  if (rankedModules.length === 0) return null;

  return (
    <Section title="First-try accuracy by module">
      <ListGroup>
        {rankedModules.map(({ id, name, correctCount, attemptCount, accuracyPercent }) => (
          <ListRow
            key={id}
            icon={getModuleIcon(id)}
            title={name}
            subtitle={`${correctCount} of ${attemptCount} correct`}
            badge={accuracyPercent !== null && <AccuracyBadge percent={accuracyPercent} />}
            onPress={() => router.navigate(`/modules/${id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
