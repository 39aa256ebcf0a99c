import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAccess } from '@/features/billing/hooks/use-access';
import { useStartPractice } from '@/features/practice/hooks/use-start-practice';

import type { Exam } from '../db/exam-queries';

export function ResultActions({ exam }: { exam: Exam }) {
  const { hasFullAccess } = useAccess();
  const startPractice = useStartPractice();

  const missedIds = exam.items
    .filter(({ answer }) => !answer?.correct)
    .map(({ questionId }) => questionId);
  const canPractice = hasFullAccess && missedIds.length > 0;

  return (
    <ButtonRow>
      <Button
        label="Review answers"
        variant={canPractice ? 'secondary' : 'primary'}
        icon={hasFullAccess ? undefined : Lock}
        onPress={() => router.navigate(`/exams/${exam.id}/review`)}
      />
      {canPractice && (
        <Button
          label="Practice missed"
          onPress={() =>
            startPractice({
              title: 'Missed questions',
              source: 'review',
              questions: { ids: missedIds },
            })
          }
        />
      )}
    </ButtonRow>
  );
}
