import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import type { Formula } from '../utils/formula';

export function FormulaNotes({ formula: { normalRange, note } }: { formula: Formula }) {
  return (
    <ListGroup>
      {normalRange ? (
        <ListRow icon={Gauge} tone="success" title="Normal range" subtitle={normalRange} />
      ) : null}
      <ListRow icon={Lightbulb} tone="warning" title="Good to know" subtitle={note} />
    </ListGroup>
  );
}
