import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { AccessGate } from '@/features/billing/components/AccessGate';

import type { PracticeSession } from '../db/practice-sessions';
import { usePracticeSession } from '../hooks/use-practice-session';

/** Loads the route's session, and covers its loading, error, missing and locked states. */
export function PracticeSessionLoader({
  children,
}: {
  children: (session: PracticeSession) => ReactNode;
}) {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const query = usePracticeSession(sessionId);

  if (!query.isSuccess) {
    return (
      <Screen header={<Header variant="close" title="Practice" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (!query.data) return <NotFoundScreen />;

  const isFree = query.data.items.every((item) => item.question.isFree);
  return <AccessGate isFree={isFree}>{children(query.data)}</AccessGate>;
}
