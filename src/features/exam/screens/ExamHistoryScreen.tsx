import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';

import { TrendChart } from '@/components/charts/TrendChart';
import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { VirtualListGroup } from '@/components/ui/VirtualListGroup';
import { usePassLinePercent } from '@/features/progress/hooks/use-pass-line';
import { formatShortDate } from '@/lib/dates';
import { useLocalQuery } from '@/store/local-data-hooks';

import { PastExamRow } from '../components/PastExamRow';
import { readPastExams } from '../db/exam-summaries';
import { isScoredExam } from '../utils/exam-status';
import type { ExamSummary } from '../utils/exam-summary';

export function ExamHistoryScreen() {
  const query = useLocalQuery(['pastExams'], readPastExams);
  const header = <Header title="Past exams" />;

  if (!query.isSuccess) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (query.data.length === 0) {
    return (
      <Screen header={header}>
        <StatusMessage
          illustration={<IconIllustration icon={ChartLine} />}
          title="No exams yet"
          message="Finish an exam to see your score here, and watch it climb with each one."
          action={{ label: 'Set up an exam', onPress: () => router.dismissTo('/exam') }}
        />
      </Screen>
    );
  }

  return (
    <Screen layout="fixed" header={header}>
      <VirtualListGroup
        header={<ScoreTrend exams={query.data} />}
        items={query.data}
        getKey={(exam) => exam.id}
        renderRow={(exam) => <PastExamRow exam={exam} />}
      />
    </Screen>
  );
}

function ScoreTrend({ exams }: { exams: ExamSummary[] }) {
  const passLinePercent = usePassLinePercent();
  const points = exams
    .filter(isScoredExam)
    .map(({ startedAt, scorePct }) => ({ label: formatShortDate(startedAt), percent: scorePct }))
    .reverse();

  return (
    <Card>
      <Text role="heading" variant="heading">
        Score trend
      </Text>
      {points.length > 1 ? (
        <TrendChart title="Exam scores" points={points} passLinePercent={passLinePercent} />
      ) : (
        <Text color="textMuted">Your trend appears once you have two scores.</Text>
      )}
    </Card>
  );
}
