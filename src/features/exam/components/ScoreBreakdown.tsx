import { useState } from 'react';

import { Meter } from '@/components/charts/Meter';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/format';

import type { ExamScores, Score } from '../utils/score-exam';

const GROUPING_SEGMENTS = [
  { value: 'sections', label: 'By section' },
  { value: 'modules', label: 'By module' },
] as const;

function getMeterProps({ label, percent, meetsPassLine }: Score) {
  return { label, percent, color: meetsPassLine ? 'primary' : 'accent' } as const;
}

/** Each part against the pass line, and then the scores by section or by module. */
export function ScoreBreakdown({ scores }: { scores: ExamScores }) {
  const [grouping, setGrouping] = useState<'sections' | 'modules'>('sections');

  return (
    <>
      <Card>
        {scores.parts.map((score) => (
          <Meter
            key={score.label}
            {...getMeterProps(score)}
            valueText={formatPercent(score.percent)}
            markerPercent={scores.passLinePercent}
          />
        ))}
        <Text variant="footnote" color="textMuted">
          The {scores.passLinePercent}% pass line is guidance only.
        </Text>
      </Card>
      <SegmentedControl
        label="Breakdown"
        segments={GROUPING_SEGMENTS}
        value={grouping}
        onChange={setGrouping}
      />
      <Card>
        {scores[grouping].map((score) => (
          <Meter
            key={score.label}
            {...getMeterProps(score)}
            valueText={`${score.correctCount} / ${score.questionCount}`}
          />
        ))}
      </Card>
    </>
  );
}
