import Crosshair from 'lucide-react-native/icons/crosshair';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Scale from 'lucide-react-native/icons/scale';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { CONFIDENCE_PERCENT } from '../utils/score-range';

export function MethodSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="How the estimate works" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={Crosshair}
          title="First tries only"
          subtitle="Every question is new on exam day, so repeats don’t count."
        />
        <ListRow
          icon={Scale}
          title="Weighted like a mock exam"
          subtitle="Each section counts for its share, however much you practiced it."
        />
        <ListRow
          icon={MoveHorizontal}
          title="A range that narrows"
          subtitle={`It holds your true score on our questions about ${CONFIDENCE_PERCENT / 10} times in 10, and tightens as you answer more.`}
        />
      </ListGroup>
      <Text variant="footnote" color="textMuted">
        Early answers count as much as recent ones, so the range trails behind if you’re improving
        fast. The real exam has its own questions and passing score.
      </Text>
    </Sheet>
  );
}
