import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { MissingContent } from '@/features/content/components/MissingContent';

import { ReadinessDetail } from '../components/ReadinessDetail';
import { useReadiness } from '../hooks/use-readiness';

export function ReadinessScreen() {
  const query = useReadiness();

  if (!query.isSuccess || query.data.total.questionCount === 0) {
    return (
      <Screen header={<Header title="Readiness" />}>
        {query.isSuccess ? (
          <MissingContent itemName="questions" />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }
  return <ReadinessDetail readiness={query.data} />;
}
