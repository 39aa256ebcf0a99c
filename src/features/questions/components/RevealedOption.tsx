import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';

interface RevealedOptionProps {
  index: number;
  text: string;
  explanation?: string;
  isCorrect: boolean;
  isChosen: boolean;
}

/** The key and the student's choice show their explanations. The others open on a tap. */
export function RevealedOption({
  explanation,
  isCorrect,
  isChosen,
  ...option
}: RevealedOptionProps) {
  const [isExpanded, setIsExpanded] = useState(false);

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
