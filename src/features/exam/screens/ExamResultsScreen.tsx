import { router } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Banner } from '@/components/ui/Banner';
import { StatusMessage } from '@/components/ui/StatusMessage';

import { ExamLoader } from '../components/ExamLoader';
import { MissingExamQuestions } from '../components/MissingExamQuestions';
import { ResultActions } from '../components/ResultActions';
import { ScoreBreakdown } from '../components/ScoreBreakdown';
import { ScoreSummary } from '../components/ScoreSummary';
import { UnfinishedExam } from '../components/UnfinishedExam';
import { type Exam, readExamScores } from '../db/exam-queries';
import type { ExamScores } from '../utils/score-exam';

const header = <Header variant="close" title="Exam results" />;

export function ExamResultsScreen() {
  return (
    <ExamLoader header={header} queryName="examScores" readDetails={readExamScores}>
      {(exam, scores) => <ExamResults exam={exam} scores={scores} />}
    </ExamLoader>
  );
}

function ExamResults({ exam, scores }: { exam: Exam; scores: ExamScores | null }) {
  if (exam.status === 'inProgress') return <UnfinishedExam examId={exam.id} header={header} />;
  if (exam.status === 'abandoned') {
    return (
      <Screen header={header}>
        <StatusMessage
          illustration={<IconIllustration icon={TimerOff} />}
          title="This exam was abandoned"
          message="Another exam took its place, so it has no score. Your answers still count toward your progress."
          action={{
            label: 'Review answers',
            onPress: () => router.navigate(`/exams/${exam.id}/review`),
          }}
        />
      </Screen>
    );
  }
  if (!scores) return <MissingExamQuestions header={header} />;

  return (
    <Screen header={header} footer={<ResultActions exam={exam} />}>
      {exam.status === 'expired' && (
        <Banner icon={TimerOff} message="Time ran out. We scored your answers." />
      )}
      <ScoreSummary exam={exam} scores={scores} />
      <ScoreBreakdown scores={scores} />
    </Screen>
  );
}
