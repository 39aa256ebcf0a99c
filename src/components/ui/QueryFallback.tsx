import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { IconIllustration } from '@/components/illustrations/IconIllustration';

import { Skeleton } from './Skeleton';
import { StatusMessage } from './StatusMessage';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
  blockHeights?: number[];
}

/** What a screen shows until `query` has data: a skeleton, or an error with a retry. */
export function QueryFallback({ query, blockHeights }: QueryFallbackProps) {
  if (!query.isError) return <Skeleton blockHeights={blockHeights} />;

  return (
    <StatusMessage
      illustration={<IconIllustration icon={TriangleAlert} />}
      title="This didn’t load"
      message="Your progress is safe. Give it another try."
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
