import { router } from 'expo-router';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getModuleIcon } from '@/features/content/components/module-icons';
import { AccuracyBadge } from '@/features/progress/components/AccuracyBadge';
import type { ModuleProgress } from '@/features/progress/db/module-progress';
import { describeModuleProgress } from '@/features/progress/utils/describe-module-progress';
import { calculatePercent } from '@/lib/format';

interface ModuleListProps {
  title: string;
  modules: ModuleProgress[];
  isLocked?: boolean;
}

export function ModuleList({ title, modules, isLocked }: ModuleListProps) {
  if (modules.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {modules.map((progress) => (
          <ListRow
            key={progress.id}
            icon={getModuleIcon(progress.id)}
            title={progress.name}
            subtitle={describeModuleProgress(progress)}
            isLocked={isLocked}
            badge={
              progress.answerCount > 0 && (
                <AccuracyBadge
                  percent={calculatePercent(progress.correctCount, progress.answerCount)}
                />
              )
            }
            onPress={() => router.navigate(`/modules/${progress.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
