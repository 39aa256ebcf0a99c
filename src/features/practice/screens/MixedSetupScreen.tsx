import { useState } from 'react';

import type { BlueprintSection } from '@/api/types';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MissingContent } from '@/features/content/components/MissingContent';
import { useModuleProgress } from '@/features/progress/hooks/use-module-progress';

import { ModuleFilter } from '../components/ModuleFilter';
import { PracticeSetup } from '../components/PracticeSetup';
import { SectionPicker } from '../components/SectionPicker';

type SelectionMode = 'modules' | 'section';

const TITLE = 'Mixed set';
const MODE_SEGMENTS: { value: SelectionMode; label: string }[] = [
  { value: 'modules', label: 'By module' },
  { value: 'section', label: 'By exam section' },
];

export function MixedSetupScreen() {
  const query = useModuleProgress();
  const [mode, setMode] = useState<SelectionMode>('modules');
  const [moduleIds, setModuleIds] = useState<string[]>([]);
  const [section, setSection] = useState<BlueprintSection>('I');

  const openModules = query.data?.filter(({ openCount }) => openCount > 0) ?? [];
  if (openModules.length === 0) {
    return (
      <Screen header={<Header title={TITLE} />}>
        {query.isSuccess ? (
          <MissingContent itemName="questions" />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  return (
    <PracticeSetup
      title={TITLE}
      baseFilters={mode === 'modules' ? { moduleIds } : { blueprints: [section] }}
    >
      <SegmentedControl label="Mix" segments={MODE_SEGMENTS} value={mode} onChange={setMode} />
      {mode === 'modules' ? (
        <ModuleFilter modules={openModules} selectedIds={moduleIds} onChange={setModuleIds} />
      ) : (
        <SectionPicker value={section} onChange={setSection} />
      )}
    </PracticeSetup>
  );
}
