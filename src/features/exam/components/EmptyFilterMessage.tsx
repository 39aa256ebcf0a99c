import { ChecklistIllustration } from '@/components/illustrations/ChecklistIllustration';
import { StatusMessage } from '@/components/ui/StatusMessage';

import type { ItemFilter } from '../utils/exam-items';

const MESSAGES = {
  missed: { title: 'Nothing missed', message: 'None of your answers were wrong.' },
  unanswered: { title: 'Nothing unanswered', message: 'You’ve answered every question.' },
  flagged: { title: 'Nothing flagged', message: 'Questions you flag during an exam show up here.' },
};

export function EmptyFilterMessage({ filter }: { filter: ItemFilter }) {
  if (filter === 'all') return null;
  return (
    <StatusMessage illustration={<ChecklistIllustration width={130} />} {...MESSAGES[filter]} />
  );
}
