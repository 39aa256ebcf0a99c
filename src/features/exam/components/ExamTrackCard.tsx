import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import type { Track } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TrackPicker } from '@/features/profile/components/TrackPicker';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';
import { TRACK_LABELS } from '@/lib/labels';

function describeTrack(track: Track): string {
  const passLine = `Pass line ${EXAM_BLUEPRINTS[track].passLinePercent}%`;
  return {
    usCombined: `NBRC Respiratory Therapy Exam\n${passLine} in each part`,
    usMultipleChoice: `NBRC TMC\n${passLine}`,
    canadian: `National certification\n${passLine}`,
  }[track];
}

export function ExamTrackCard({
  track,
  onChange,
}: {
  track: Track;
  onChange: (track: Track) => void;
}) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTrack(selectedTrack: Track) {
    setIsPickerOpen(false);
    onChange(selectedTrack);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={GraduationCap}
          title={TRACK_LABELS[track]}
          subtitle={describeTrack(track)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {track === 'canadian' && (
        <Banner
          tone="primary"
          icon={Info}
          message="This simulation borrows its question mix and its pass line from the US exams."
        />
      )}
      {isPickerOpen && (
        <Sheet title="Exam to simulate" onClose={() => setIsPickerOpen(false)}>
          <TrackPicker value={track} onChange={selectTrack} />
        </Sheet>
      )}
    </>
  );
}
