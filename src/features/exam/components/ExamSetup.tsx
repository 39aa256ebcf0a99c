import { type ReactNode, useState } from 'react';

import type { Track } from '@/api/types';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MissingContent } from '@/features/content/components/MissingContent';
import { useProfile } from '@/features/profile/hooks/use-profile';
import { TagFilters } from '@/features/questions/components/TagFilters';
import { SyncBanner } from '@/features/sync/components/SyncBanner';

import { ExamTrackCard } from './ExamTrackCard';
import { ResumeExamCard } from './ResumeExamCard';
import { StartExamButton } from './StartExamButton';
import type { ExamOptions } from '../db/exam-lifecycle';
import { useExamPool } from '../hooks/use-exam-pool';
import { calculateExamDurationMs } from '../utils/exam-timing';
import { formatDuration } from '../utils/format-time';

const FULL_LENGTHS: Record<Track, number> = {
  usCombined: 185,
  usMultipleChoice: 160,
  canadian: 185,
};
const LENGTH_SEGMENTS = [
  { value: 30, label: 'Quick 30' },
  { value: 80, label: '80' },
  { value: 160, label: '160' },
  { value: 185, label: '185' },
];
const INITIAL_FILTERS: ExamOptions['filters'] = { cognitiveLevels: [], settings: [] };

export function ExamSetup({ header }: { header: ReactNode }) {
  const profile = useProfile();
  // Until the student chooses, the track follows the profile and the length follows the track.
  const [chosenTrack, setChosenTrack] = useState<Track>();
  const [chosenLength, setChosenLength] = useState<number>();
  const [timed, setTimed] = useState(true);
  const [filters, setFilters] = useState(INITIAL_FILTERS);

  const track = chosenTrack ?? profile.track;
  const length = chosenLength ?? FULL_LENGTHS[track];
  const poolQuery = useExamPool(track, filters);

  if (!poolQuery.data?.isDownloaded) {
    return (
      <Screen header={header}>
        <ResumeExamCard />
        {poolQuery.isSuccess ? (
          <MissingContent itemName="exam questions" />
        ) : (
          <QueryFallback query={poolQuery} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <StartExamButton
          options={{ track, length, timed, filters }}
          matchCount={poolQuery.data.matchCount}
        />
      }
    >
      <SyncBanner />
      <ResumeExamCard />
      <ExamTrackCard track={track} onChange={setChosenTrack} />
      <Section title="Questions">
        <SegmentedControl
          label="Questions"
          segments={LENGTH_SEGMENTS}
          value={length}
          onChange={setChosenLength}
        />
      </Section>
      <SegmentedControl
        label="Timing"
        segments={[
          { value: true, label: `Timed · ${formatDuration(calculateExamDurationMs(length))}` },
          { value: false, label: 'Untimed' },
        ]}
        value={timed}
        onChange={setTimed}
      />
      <TagFilters filters={filters} onChange={setFilters} />
    </Screen>
  );
}
