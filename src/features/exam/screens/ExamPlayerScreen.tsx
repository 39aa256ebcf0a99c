import { Redirect } from 'expo-router';

import { Header } from '@/components/navigation/Header';
import { AccessGate } from '@/features/billing/components/AccessGate';

import { ExamLoader } from '../components/ExamLoader';
import { ExamPlayer } from '../components/ExamPlayer';
import { MissingExamQuestions } from '../components/MissingExamQuestions';
import { readCurrentItem } from '../db/exam-queries';
import { PLAYER_QUERY_NAME } from '../hooks/use-player-writes';

/** An exam in progress stays open after access lapses. Only downloading its questions is locked. */
export function ExamPlayerScreen() {
  const header = <Header variant="close" title="Exam" />;

  return (
    <ExamLoader header={header} queryName={PLAYER_QUERY_NAME} readDetails={readCurrentItem}>
      {(exam, item) => {
        if (exam.status !== 'inProgress') return <Redirect href={`/exams/${exam.id}/results`} />;
        if (item) return <ExamPlayer exam={exam} item={item} />;

        return (
          <AccessGate>
            <MissingExamQuestions header={header} />
          </AccessGate>
        );
      }}
    </ExamLoader>
  );
}
