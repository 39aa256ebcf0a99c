import { router } from 'expo-router';
import { useState } from 'react';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { ChecklistIllustration } from '@/components/illustrations/ChecklistIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { HeroCard } from '@/components/ui/HeroCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { VirtualListGroup } from '@/components/ui/VirtualListGroup';
import { usePassLinePercent } from '@/features/progress/hooks/use-pass-line';
import { getAnswerStatus, QuestionRow } from '@/features/questions/components/QuestionRow';
import { calculatePercent, formatPercent } from '@/lib/format';
import { goBack } from '@/lib/navigation';

import { PracticeSessionLoader } from '../components/PracticeSessionLoader';
import type { PracticeSession } from '../db/practice-sessions';
import { useStartPractice } from '../hooks/use-start-practice';
import { getResultHeadline } from '../utils/result-headline';

type ItemFilter = 'all' | 'missed' | 'flagged';

export function PracticeResultsScreen() {
  return (
    <PracticeSessionLoader>
      {(session) => <PracticeResults session={session} />}
    </PracticeSessionLoader>
  );
}

function PracticeResults({ session }: { session: PracticeSession }) {
  const passLinePercent = usePassLinePercent();
  const startPractice = useStartPractice('replace');
  const [filter, setFilter] = useState<ItemFilter>('all');

  const answeredItems = session.items.filter((item) => item.answer);
  const missedItems = answeredItems.filter((item) => !item.answer?.correct);
  const flaggedItems = answeredItems.filter((item) => item.isFlagged);
  const itemsByFilter = { all: answeredItems, missed: missedItems, flagged: flaggedItems };
  const correctCount = answeredItems.length - missedItems.length;
  const scorePercent = calculatePercent(correctCount, answeredItems.length);

  function retryMissed() {
    const ids = missedItems.map((item) => item.question.id);
    startPractice({ title: 'Missed questions', source: 'review', questions: { ids } });
  }

  const summary = (
    <>
      <HeroCard
        graphic={
          <ProgressRing
            progress={scorePercent / 100}
            value={formatPercent(scorePercent)}
            accessibilityLabel={`Score: ${formatPercent(scorePercent)}`}
          />
        }
      >
        <Text variant="heading" color="onHero">
          {getResultHeadline(scorePercent, passLinePercent)}
        </Text>
        <Text variant="footnote" color="onHeroMuted">
          {correctCount} of {answeredItems.length} correct
        </Text>
        <Text variant="footnote" color="onHeroMuted">
          {session.title}
        </Text>
      </HeroCard>
      <SegmentedControl
        label="Show"
        segments={[
          { value: 'all', label: `All ${answeredItems.length}` },
          { value: 'missed', label: `Missed ${missedItems.length}` },
          { value: 'flagged', label: `Flagged ${flaggedItems.length}` },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen
      layout="fixed"
      header={<Header variant="close" title="Results" />}
      footer={
        <ButtonRow>
          <Button
            label="Done"
            variant={missedItems.length > 0 ? 'secondary' : 'primary'}
            onPress={goBack}
          />
          {missedItems.length > 0 && <Button label="Retry missed" onPress={retryMissed} />}
        </ButtonRow>
      }
    >
      <VirtualListGroup
        header={summary}
        items={itemsByFilter[filter]}
        getKey={(item) => item.question.id}
        renderRow={({ index, question, answer, isFlagged }) => (
          <QuestionRow
            stem={question.stem}
            caption={`Question ${index + 1} · ${question.moduleName}`}
            statuses={isFlagged ? [getAnswerStatus(answer), 'flagged'] : [getAnswerStatus(answer)]}
            onPress={() => router.push(`/practice/${session.id}/items/${index}`)}
          />
        )}
        emptyState={
          <StatusMessage
            illustration={<ChecklistIllustration width={150} />}
            title={filter === 'flagged' ? 'Nothing flagged' : 'Nothing missed'}
            message={
              filter === 'flagged'
                ? 'Tap the flag on a question to find it here.'
                : 'You got every answer right.'
            }
          />
        }
      />
    </Screen>
  );
}
