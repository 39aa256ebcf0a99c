import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Header } from '@/components/navigation/Header';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { QuestionFilters } from '@/db/question-conditions';
import { TagFilters } from '@/features/questions/components/TagFilters';
import { formatCount } from '@/lib/format';

import { useMatchCounts } from '../hooks/use-match-counts';
import { useStartPractice } from '../hooks/use-start-practice';

const COUNT_SEGMENTS = [5, 10, 20, 40].map((count) => ({ value: count, label: String(count) }));
const INITIAL_TAG_FILTERS: QuestionFilters = { difficulties: [], settings: [] };

interface PracticeSetupProps {
  title: string;
  moduleId?: string;
  /** The part of the bank that the student's choices narrow further. */
  baseFilters: QuestionFilters;
  /** Shown above the choices. */
  children: ReactNode;
}

/** The screen on which a student picks a session's size, tiers and settings, and starts it. */
export function PracticeSetup({ title, moduleId, baseFilters, children }: PracticeSetupProps) {
  const startPractice = useStartPractice('replace');
  const [requestedCount, setRequestedCount] = useState(10);
  const [tagFilters, setTagFilters] = useState(INITIAL_TAG_FILTERS);

  const filters = { ...baseFilters, ...tagFilters };
  const { data: matches } = useMatchCounts(filters);
  const count = Math.min(requestedCount, matches?.playableCount ?? 0);

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        matches && (
          <>
            <LiveText variant="footnote" color="textMuted" align="center">
              {count > 0
                ? formatCount(matches.playableCount, 'question matches', 'questions match')
                : 'No questions match. Try fewer filters.'}
            </LiveText>
            <Button
              label={count > 0 ? `Start ${formatCount(count, 'question')}` : 'Start'}
              isDisabled={count === 0}
              onPress={() =>
                startPractice({
                  title,
                  moduleId,
                  source: 'practice',
                  questions: { filters, count },
                })
              }
            />
          </>
        )
      }
    >
      {children}
      {matches && matches.lockedCount > 0 && (
        <Banner
          tone="primary"
          icon={Lock}
          message={`${formatCount(matches.lockedCount, 'more question')} with full access`}
          action={{ label: 'Unlock', onPress: () => router.push('/paywall') }}
        />
      )}
      <Section title="Questions">
        <SegmentedControl
          label="Questions"
          segments={COUNT_SEGMENTS}
          value={requestedCount}
          onChange={setRequestedCount}
        />
      </Section>
      <TagFilters filters={tagFilters} onChange={setTagFilters} />
    </Screen>
  );
}
