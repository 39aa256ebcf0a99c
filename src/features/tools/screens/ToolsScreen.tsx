import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sigma from 'lucide-react-native/icons/sigma';

import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Header } from '@/components/navigation/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAccess } from '@/features/billing/hooks/use-access';
import { FORMULAS } from '@/features/formulas/utils/formula-catalog';
import { formatCount } from '@/lib/format';

import { BloodGasTiles } from '../components/BloodGasTiles';
import { VentilatorLabCard } from '../components/VentilatorLabCard';

export function ToolsScreen() {
  const isLocked = !useAccess().hasFullAccess;

  return (
    <Screen header={<Header variant="tab" title="Tools" />}>
      <VentilatorLabCard isLocked={isLocked} />
      <Section title="Blood gases">
        <BloodGasTiles isLocked={isLocked} />
      </Section>
      <Section title="Calculations">
        <ListGroup>
          <ListRow
            icon={Sigma}
            title="Formulas"
            subtitle={`${formatCount(FORMULAS.length, 'calculator')} that show the work`}
            isLocked={isLocked}
            onPress={() => router.navigate('/formulas')}
          />
          <ListRow
            icon={PencilLine}
            tone="warning"
            title="Formula drills"
            subtitle="Endless problems, step by step"
            isLocked={isLocked}
            onPress={() => router.navigate('/formula-drill')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
