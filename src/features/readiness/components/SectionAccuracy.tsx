import { Meter } from '@/components/charts/Meter';
import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { usePassLinePercent } from '@/features/progress/hooks/use-pass-line';
import { calculatePercent, formatPercent } from '@/lib/format';
import { BLUEPRINT_SECTION_LABELS } from '@/lib/labels';

import type { SectionCounts } from '../utils/attempt-counts';
import { countSectionShortfall } from '../utils/readiness';

export function SectionAccuracy({ sections }: { sections: SectionCounts[] }) {
  return (
    <Section title="First-try accuracy by section">
      <Card>
        {sections.map((counts) => (
          <SectionMeter key={counts.section} counts={counts} />
        ))}
      </Card>
    </Section>
  );
}

function SectionMeter({ counts }: { counts: SectionCounts }) {
  const passLinePercent = usePassLinePercent();
  const label = BLUEPRINT_SECTION_LABELS[counts.section];
  const shortfall = countSectionShortfall(counts);
  if (shortfall > 0)
    return <Meter label={label} percent={0} valueText={`Needs ${shortfall} more`} />;

  const percent = calculatePercent(counts.correctCount, counts.attemptCount);
  return (
    <Meter
      label={label}
      percent={percent}
      valueText={formatPercent(percent)}
      color={percent < passLinePercent ? 'accent' : 'primary'}
      markerPercent={passLinePercent}
    />
  );
}
