import type { Track } from '@/api/types';
import { RadioCard, RadioGroup } from '@/components/ui/RadioCard';
import { TRACK_LABELS, TRACKS } from '@/lib/labels';

const TRACK_DESCRIPTIONS: Record<Track, string> = {
  usCombined:
    'NBRC Respiratory Therapy Examination\n185 questions on knowledge and clinical judgment',
  usMultipleChoice: 'NBRC TMC\n160 questions on patient data, devices and interventions',
  canadian: 'National certification, with Canadian practice and drug names',
};

export function TrackPicker({
  value,
  onChange,
}: {
  value: Track;
  onChange: (track: Track) => void;
}) {
  return (
    <RadioGroup label="Exam">
      {TRACKS.map((track) => (
        <RadioCard
          key={track}
          title={TRACK_LABELS[track]}
          description={TRACK_DESCRIPTIONS[track]}
          isSelected={track === value}
          onPress={() => onChange(track)}
        />
      ))}
    </RadioGroup>
  );
}
