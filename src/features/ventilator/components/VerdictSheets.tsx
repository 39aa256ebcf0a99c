import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { GoalList } from './GoalList';
import type { GoalResult } from '../utils/evaluate-challenge';

interface SolvedSheetProps {
  explanation: string;
  nextChallengeId: string | undefined;
  onClose: () => void;
}

export function SolvedSheet({ explanation, nextChallengeId, onClose }: SolvedSheetProps) {
  return (
    <Sheet
      title="Why it works"
      titleAccessory={<Badge label="Solved" tone="success" icon={CircleCheck} />}
      onClose={onClose}
    >
      <Text>{explanation}</Text>
      {nextChallengeId ? (
        <Button
          label="Next challenge"
          onPress={() => router.setParams({ challengeId: nextChallengeId })}
        />
      ) : (
        <Button label="All challenges" onPress={() => router.dismissTo('/ventilator/challenges')} />
      )}
    </Sheet>
  );
}

interface HintSheetProps {
  hint: string;
  unmetResults: GoalResult[];
  onClose: () => void;
}

export function HintSheet({ hint, unmetResults, onClose }: HintSheetProps) {
  return (
    <Sheet title="Not there yet" onClose={onClose}>
      <GoalList results={unmetResults} />
      <Banner tone="primary" icon={Lightbulb} message={hint} />
      <Button label="Keep adjusting" onPress={onClose} />
    </Sheet>
  );
}
