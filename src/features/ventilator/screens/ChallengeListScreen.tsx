import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readSolvedChallengeIds } from '../db/solved-challenges';
import { CHALLENGES } from '../utils/challenges';

function openChallenge(challengeId: string): void {
  router.navigate(`/ventilator/challenges/${challengeId}`);
}

export function ChallengeListScreen() {
  const query = useLocalQuery(['solvedChallengeIds'], readSolvedChallengeIds);
  const header = <Header title="Ventilator challenges" />;

  if (!query.isSuccess) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const challenges = CHALLENGES.map((challenge) => ({
    ...challenge,
    isSolved: query.data.includes(challenge.id),
  }));
  const solvedCount = challenges.filter(({ isSolved }) => isSolved).length;
  const nextChallenge = challenges.find(({ isSolved }) => !isSolved);
  const footer = nextChallenge ? (
    <Button
      label={solvedCount === 0 ? 'Start the first challenge' : 'Continue'}
      onPress={() => openChallenge(nextChallenge.id)}
    />
  ) : (
    <Button label="Open the lab" onPress={() => router.navigate('/ventilator')} />
  );

  return (
    <Screen header={header} footer={footer}>
      <HeroCard
        graphic={
          <ProgressRing
            progress={solvedCount / challenges.length}
            value={String(solvedCount)}
            caption={`of ${challenges.length}`}
            accessibilityLabel={`${solvedCount} of ${challenges.length} solved`}
          />
        }
      >
        <Text variant="heading" color="onHero">
          {nextChallenge ? 'You’re at the bedside' : 'Everyone’s breathing easy'}
        </Text>
        <Text variant="footnote" color="onHeroMuted">
          {nextChallenge
            ? 'Read the waveforms, then find the settings that help.'
            : 'Replay any challenge to find another way through.'}
        </Text>
      </HeroCard>
      <ListGroup>
        {challenges.map(({ id, title, topic, isSolved }) => (
          <ListRow
            key={id}
            icon={isSolved ? Check : Activity}
            tone={isSolved ? 'success' : 'primary'}
            title={title}
            subtitle={topic}
            badge={isSolved && <Badge label="Solved" tone="success" />}
            onPress={() => openChallenge(id)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
