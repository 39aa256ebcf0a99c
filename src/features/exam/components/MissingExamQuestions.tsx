import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { MissingContent } from '@/features/content/components/MissingContent';

/** Stands in for a synced exam that has questions which this phone has not downloaded. */
export function MissingExamQuestions({ header }: { header: ReactNode }) {
  return (
    <Screen header={header}>
      <MissingContent itemName="exam questions" />
    </Screen>
  );
}
