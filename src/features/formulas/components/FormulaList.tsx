import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wind from 'lucide-react-native/icons/wind';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsCompact } from '@/theme/use-is-compact';

import type { FormulaGroup } from '../utils/formula-catalog';

const MIN_WIDTH_FOR_ICONS = 355;
const GROUP_ICONS: Record<FormulaGroup['id'], LucideIcon> = {
  oxygenation: Droplets,
  ventilation: Wind,
  mechanics: Gauge,
  circulation: HeartPulse,
  therapy: Cylinder,
  assessment: Stethoscope,
};

export function FormulaList({ groups }: { groups: FormulaGroup[] }) {
  const hasIcons = !useIsCompact(MIN_WIDTH_FOR_ICONS);

  return groups.map((group) => (
    <Section key={group.id} title={group.title}>
      <ListGroup hasIcons={hasIcons}>
        {group.formulas.map(({ id, title, equation }) => (
          <ListRow
            key={id}
            icon={hasIcons ? GROUP_ICONS[group.id] : undefined}
            title={title}
            subtitle={equation}
            onPress={() => router.navigate(`/formulas/${id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  ));
}
