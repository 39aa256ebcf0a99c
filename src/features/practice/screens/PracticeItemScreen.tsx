import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { QuestionActions } from '@/features/questions/components/QuestionActions';
import { QuestionView } from '@/features/questions/components/QuestionView';

import { PracticeSessionLoader } from '../components/PracticeSessionLoader';

/** One answered question of a session, opened from its results. */
export function PracticeItemScreen() {
  const { itemIndex } = useLocalSearchParams<{ itemIndex: string }>();

  return (
    <PracticeSessionLoader>
      {({ items }) => {
        const item = items[Number(itemIndex)];
        if (!item?.answer) return <NotFoundScreen />;

        return (
          <Screen
            header={
              <Header
                title={`Question ${item.index + 1}`}
                actions={<QuestionActions questionId={item.question.id} />}
              />
            }
          >
            <QuestionView question={item.question} answer={item.answer} />
          </Screen>
        );
      }}
    </PracticeSessionLoader>
  );
}
