import { Section } from '@/components/layout/Section';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { ClinicalDataTable } from '@/features/questions/components/ClinicalDataTable';

import { type Drill, listDrillData } from '../utils/drills';

export function DrillPrompt({ drill, problemNumber }: { drill: Drill; problemNumber: number }) {
  return (
    <>
      <HeroCard graphic={null}>
        <Text variant="footnote" color="onHeroMuted">
          Problem {problemNumber}
        </Text>
        <Text role="heading" variant="title" color="onHero">
          {drill.formula.title}
        </Text>
      </HeroCard>
      <Section title="Work it out from">
        <ClinicalDataTable data={listDrillData(drill)} />
      </Section>
    </>
  );
}
