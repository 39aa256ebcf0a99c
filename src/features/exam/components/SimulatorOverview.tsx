import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Section } from '@/components/layout/Section';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/features/profile/hooks/use-profile';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';

const FEATURES = [
  { icon: Timer, title: 'Exam-day pacing', subtitle: 'From a quick 30 to full length' },
  { icon: Flag, title: 'Test-taking tools', subtitle: 'Flags, cross-outs and a calculator' },
  { icon: ChartColumn, title: 'Where you stand', subtitle: 'Scores by section and by module' },
  { icon: ListChecks, title: 'Every answer explained', subtitle: 'Then practice what you missed' },
];

/** Describes the simulator to a student who has no access to it. */
export function SimulatorOverview() {
  const { passLinePercent } = EXAM_BLUEPRINTS[useProfile().track];

  return (
    <>
      <HeroCard
        graphic={
          <ProgressRing
            progress={passLinePercent / 100}
            value={`${passLinePercent}%`}
            caption="pass line"
            accessibilityLabel={`Pass line: ${passLinePercent}%`}
          />
        }
      >
        <Text role="heading" variant="heading" color="onHero">
          Rehearse exam day
        </Text>
        <Text variant="footnote" color="onHeroMuted">
          Take a full mock exam and see how close you are.
        </Text>
      </HeroCard>
      <Section title="With full access">
        <ListGroup>
          {FEATURES.map((feature) => (
            <ListRow key={feature.title} {...feature} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
