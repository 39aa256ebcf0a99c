import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { LiveText } from '@/components/ui/LiveText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation } from '@/store/local-data-hooks';

import { type ExamOptions, startExam } from '../db/exam-lifecycle';
import { useExamInProgress } from '../hooks/use-exam-in-progress';
import { calculateExamDurationMs } from '../utils/exam-timing';
import { formatDuration } from '../utils/format-time';

interface StartExamButtonProps {
  options: ExamOptions;
  /** The number of questions that match the track and the filters of `options`. */
  matchCount: number;
}

/** Starts an exam, after asking about a short pool and then about an exam in progress. */
export function StartExamButton({ options, matchCount }: StartExamButtonProps) {
  const { data: examInProgress } = useExamInProgress();
  const createExam = useExclusiveMutate(useLocalMutation(startExam));
  const [openSheet, setOpenSheet] = useState<'shortPool' | 'inProgress' | null>(null);

  const closeSheet = () => setOpenSheet(null);

  function openExam(examId: string) {
    closeSheet();
    router.navigate(`/exams/${examId}`);
  }

  function startNewExam(abandonedExamId?: string) {
    closeSheet();
    createExam({ ...options, abandonedExamId }, { onSuccess: openExam });
  }

  function requestExamStart() {
    if (examInProgress) setOpenSheet('inProgress');
    else startNewExam();
  }

  const shortExamTiming = options.timed
    ? `, with ${formatDuration(calculateExamDurationMs(matchCount))} on the clock`
    : '';

  return (
    <>
      {matchCount === 0 && (
        <LiveText role="alert" variant="footnote" color="textMuted" align="center">
          No questions match. Try fewer filters.
        </LiveText>
      )}
      <Button
        label={`Start ${options.length}-question exam`}
        isDisabled={matchCount === 0}
        onPress={matchCount < options.length ? () => setOpenSheet('shortPool') : requestExamStart}
      />
      {openSheet === 'shortPool' && (
        <ConfirmationSheet
          title={`Only ${formatCount(matchCount, 'question matches', 'questions match')}`}
          message={`Take a shorter exam${shortExamTiming}, or widen your filters to get all ${options.length}.`}
          action={{ label: `Start with ${matchCount}`, onPress: requestExamStart }}
          cancelLabel="Change filters"
          onClose={closeSheet}
        />
      )}
      {openSheet === 'inProgress' && examInProgress && (
        <Sheet title="You have an exam in progress" onClose={closeSheet}>
          <Text color="textMuted">
            You’ve answered {examInProgress.answeredCount} of {examInProgress.length}. If you
            abandon it, it gets no score and can’t be reopened.
          </Text>
          <Button label="Resume exam" onPress={() => openExam(examInProgress.id)} />
          <Button
            label="Abandon and start new"
            variant="danger"
            onPress={() => startNewExam(examInProgress.id)}
          />
        </Sheet>
      )}
    </>
  );
}
