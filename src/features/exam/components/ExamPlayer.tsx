import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { FlagButton } from '@/features/questions/components/FlagButton';
import { useLocalWrite } from '@/store/local-data-hooks';

import { ExamControls } from './ExamControls';
import { ExamQuestion } from './ExamQuestion';
import { ExamTimer } from './ExamTimer';
import { LeaveExamGuard } from './LeaveExamGuard';
import { saveExamFlag } from '../db/exam-edits';
import type { Exam, QuestionItem } from '../db/exam-queries';

export function ExamPlayer({ exam, item }: { exam: Exam; item: QuestionItem }) {
  // Releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const scrollViewRef = useRef<ScrollView>(null);
  const writeFlag = useLocalWrite(saveExamFlag);

  const { index, questionId, isFlagged } = item;
  const title = `${index + 1} of ${exam.length}`;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(`Question ${title}`);
  }, [title]);

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <Header
          variant="close"
          title={title}
          progress={(index + 1) / exam.length}
          accessory={exam.endsAt !== null && <ExamTimer examId={exam.id} endsAt={exam.endsAt} />}
          actions={
            <FlagButton
              isFlagged={isFlagged}
              onPress={() => writeFlag({ examId: exam.id, questionId, isFlagged: !isFlagged })}
            />
          }
        />
      }
      footer={<ExamControls exam={exam} />}
    >
      <ExamQuestion key={questionId} exam={exam} item={item} />
      <LeaveExamGuard isTimed={exam.timed} />
    </Screen>
  );
}
