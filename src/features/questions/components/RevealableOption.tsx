import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';

interface RevealableOptionProps {
  index: number;
  text: string;
  explanation?: string;
  isRevealed: boolean;
  isCorrect: boolean;
  isChosen: boolean;
  onChoose: () => void;
}

/** Once revealed, the key and the student's choice show their explanations. Others open on a tap. */
export function RevealableOption({
  explanation,
  isRevealed,
  isCorrect,
  isChosen,
  onChoose,
  ...option
}: RevealableOptionProps) {
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isRevealed) return <OptionCard {...option} onPress={onChoose} />;
  if (isCorrect || isChosen)
    return (
      <OptionCard
        {...option}
        state={isCorrect ? 'correct' : 'incorrect'}
        explanation={explanation}
      />
    );
  if (!explanation) return <OptionCard {...option} />;

  return (
    <OptionCard
      {...option}
      aria-expanded={isExpanded}
      explanation={isExpanded ? explanation : undefined}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
}
