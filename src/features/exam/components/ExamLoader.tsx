import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { Database } from '@/db/connection';
import { useLocalQuery } from '@/store/local-data-hooks';

import { type Exam, readExam } from '../db/exam-queries';

interface ExamLoaderProps<Details> {
  /** Shown while loading and after an error. */
  header: ReactNode;
  /** Identifies `readDetails` in the query cache. */
  queryName: string;
  readDetails: (db: Database, exam: Exam) => Promise<Details>;
  children: (exam: Exam, details: Details) => ReactNode;
}

/** Loads the route's exam and its details, and covers the loading, error and not-found states. */
export function ExamLoader<Details>({
  header,
  queryName,
  readDetails,
  children,
}: ExamLoaderProps<Details>) {
  const { examId } = useLocalSearchParams<{ examId: string }>();
  const query = useLocalQuery([queryName, examId], async (db) => {
    const exam = await readExam(db, examId);
    return exam && { exam, details: await readDetails(db, exam) };
  });

  if (!query.isSuccess) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (!query.data) return <NotFoundScreen />;

  return children(query.data.exam, query.data.details);
}
