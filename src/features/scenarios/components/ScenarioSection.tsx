import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { Setting } from '@/api/types';
import { Section } from '@/components/layout/Section';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { describeScenario, type ScenarioGroup } from '../utils/scenario-groups';
import { describeBestAttempt } from '../utils/scores';

const SETTING_ICONS: Record<Setting, LucideIcon> = {
  ICU: Activity,
  floor: Bed,
  ED: Siren,
  NICU: Baby,
  PFTLab: Gauge,
  homeCare: House,
  transport: Ambulance,
  other: Stethoscope,
};

export function ScenarioSection({ title, scenarios, isLocked }: ScenarioGroup) {
  return (
    <Section title={title}>
      <ListGroup>
        {scenarios.map((scenario) => (
          <ListRow
            key={scenario.id}
            icon={SETTING_ICONS[scenario.setting]}
            title={scenario.title}
            subtitle={describeScenario(scenario)}
            isLocked={isLocked}
            badge={
              scenario.bestAttempt && (
                <Badge {...describeBestAttempt(scenario.bestAttempt, scenario.steps)} />
              )
            }
            onPress={() => router.navigate(`/scenarios/${scenario.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
