import type { ReactNode } from 'react';

import { Header } from '@/components/navigation/Header';

import { ExamLoader } from './ExamLoader';
import { MissingExamQuestions } from './MissingExamQuestions';
import { UnfinishedExam } from './UnfinishedExam';
import { type QuestionItem, readQuestionItems } from '../db/exam-queries';

/** Loads every question of the route's exam, once that exam has finished. */
export function ExamReviewLoader({
  children,
}: {
  children: (items: QuestionItem[], examId: string) => ReactNode;
}) {
  const header = <Header title="Review answers" />;

  return (
    <ExamLoader header={header} queryName="examReview" readDetails={readQuestionItems}>
      {(exam, items) => {
        if (exam.status === 'inProgress')
          return <UnfinishedExam examId={exam.id} header={header} />;
        return items ? children(items, exam.id) : <MissingExamQuestions header={header} />;
      }}
    </ExamLoader>
  );
}
