import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Calculator from 'lucide-react-native/icons/calculator';
import Droplets from 'lucide-react-native/icons/droplets';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sigma from 'lucide-react-native/icons/sigma';
import Target from 'lucide-react-native/icons/target';

import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Header } from '@/components/navigation/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAccess } from '@/features/billing/hooks/use-access';

const TOOL_GROUPS = [
  {
    title: 'Blood gases',
    tools: [
      {
        icon: ListOrdered,
        title: 'Five steps',
        subtitle: 'Learn the method on a worked case',
        href: '/blood-gas?mode=steps',
      },
      {
        icon: Calculator,
        title: 'Calculator',
        subtitle: 'Interpret any blood gas',
        href: '/blood-gas?mode=calculator',
      },
      {
        icon: Droplets,
        title: 'Practice cases',
        subtitle: 'A new gas every time',
        href: '/blood-gas?mode=practice',
      },
    ],
  },
  {
    title: 'Ventilator',
    tools: [
      {
        icon: Activity,
        title: 'Ventilator lab',
        subtitle: 'Change the lung and watch the waves',
        href: '/ventilator',
      },
      {
        icon: Target,
        title: 'Challenges',
        subtitle: 'Find the settings that fix the patient',
        href: '/ventilator/challenges',
      },
    ],
  },
  {
    title: 'Calculations',
    tools: [
      {
        icon: Sigma,
        title: 'Formulas',
        subtitle: 'Calculators that show their working',
        href: '/formulas',
      },
      {
        icon: PencilLine,
        title: 'Formula drills',
        subtitle: 'Endless problems, step by step',
        href: '/formula-drill',
      },
    ],
  },
];

export function ToolsScreen() {
  const { hasFullAccess } = useAccess();

  return (
    <Screen header={<Header variant="tab" title="Tools" />}>
      {TOOL_GROUPS.map(({ title, tools }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {tools.map(({ href, ...row }) => (
              <ListRow
                key={href}
                {...row}
                isLocked={!hasFullAccess}
                onPress={() => router.push(href)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
