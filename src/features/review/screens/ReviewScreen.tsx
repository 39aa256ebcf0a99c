import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { VirtualListGroup } from '@/components/ui/VirtualListGroup';
import { useStartPractice } from '@/features/practice/hooks/use-start-practice';
import { QuestionSummaryRow } from '@/features/questions/components/QuestionSummaryRow';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { formatCount } from '@/lib/format';

import { EmptyReview } from '../components/EmptyReview';
import { ReviewListPicker } from '../components/ReviewListPicker';
import type { ReviewListName } from '../db/review-queries';
import { useReviewList } from '../hooks/use-review-list';
import { calculateSessionLength, drawReviewIds } from '../utils/review-session';

const SESSION_TITLES = { missed: 'Missed questions', bookmarked: 'Bookmarked questions' };

export function ReviewScreen() {
  const [selectedListName, setSelectedListName] = useState<ReviewListName>('missed');
  const query = useReviewList(selectedListName);
  const startPractice = useStartPractice();

  const header = <Header title="Review" />;
  const controls = (
    <>
      <SyncBanner />
      <ReviewListPicker value={selectedListName} onChange={setSelectedListName} />
    </>
  );

  if (!query.isSuccess || query.data.summaries.length === 0) {
    return (
      <Screen header={header}>
        {controls}
        {query.isSuccess ? (
          <EmptyReview listName={query.data.listName} />
        ) : (
          <QueryFallback query={query} blockHeights={[360]} />
        )}
      </Screen>
    );
  }
  const { listName, summaries } = query.data;
  const sessionLength = calculateSessionLength(summaries);

  function startSession() {
    const ids = drawReviewIds(summaries, Math.random);
    startPractice({ title: SESSION_TITLES[listName], source: 'review', questions: { ids } });
  }

  return (
    <Screen
      layout="fixed"
      header={header}
      footer={
        sessionLength > 0 && (
          <Button
            label={`Practice ${formatCount(sessionLength, 'question')}`}
            onPress={startSession}
          />
        )
      }
    >
      <VirtualListGroup
        header={controls}
        items={summaries}
        getKey={(summary) => summary.id}
        renderRow={(summary) => <QuestionSummaryRow summary={summary} />}
      />
    </Screen>
  );
}
