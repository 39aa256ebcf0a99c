import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { MissingContent } from '@/features/content/components/MissingContent';

import { type BrowserFilters, countTagFilters } from '../utils/browser-filters';

const EMPTY_STATES = {
  missed: {
    icon: CircleCheck,
    title: 'Nothing missed',
    message: 'Questions you get wrong show up here.',
  },
  bookmarked: {
    icon: Bookmark,
    title: 'No bookmarks yet',
    message: 'Tap the bookmark on any question to find it here.',
  },
  noted: {
    icon: StickyNote,
    title: 'No notes yet',
    message: 'Tap the note icon on any question to put it in your own words.',
  },
  default: {
    icon: SearchX,
    title: 'No questions match',
    message: 'Try fewer words or fewer filters.',
  },
};

interface NoResultsProps {
  terms: string[];
  filters: BrowserFilters;
  onReset: () => void;
}

export function NoResults({ terms, filters, onReset }: NoResultsProps) {
  const conditionCount = terms.length + filters.statuses.length + countTagFilters(filters);
  if (conditionCount === 0) return <MissingContent itemName="questions" />;

  const onlyStatus = conditionCount === 1 ? filters.statuses[0] : undefined;
  const { icon, title, message } = EMPTY_STATES[onlyStatus ?? 'default'];

  return (
    <StatusMessage
      illustration={<IconIllustration icon={icon} />}
      title={title}
      message={message}
      action={{ label: 'Show all questions', variant: 'secondary', onPress: onReset }}
    />
  );
}
