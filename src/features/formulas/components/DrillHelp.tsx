import Calculator from 'lucide-react-native/icons/calculator';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useReducer, useState } from 'react';
import { Keyboard } from 'react-native';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { CalculatorSheet } from '@/features/exam/components/CalculatorSheet';
import { applyKey, INITIAL_CALCULATOR_STATE } from '@/features/exam/utils/calculator';
import { useAnnouncement } from '@/lib/use-announcement';

export function DrillHelp({ equation }: { equation: string }) {
  const [isEquationVisible, setIsEquationVisible] = useState(false);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const [calculatorState, pressCalculatorKey] = useReducer(applyKey, INITIAL_CALCULATOR_STATE);
  useAnnouncement(isEquationVisible ? equation : null);

  function openCalculator() {
    Keyboard.dismiss();
    setIsCalculatorOpen(true);
  }

  return (
    <Section title="Need a hand?">
      <ListGroup>
        <ListRow
          icon={Lightbulb}
          tone="warning"
          title={isEquationVisible ? equation : 'Show the formula'}
          onPress={isEquationVisible ? undefined : () => setIsEquationVisible(true)}
        />
        <ListRow icon={Calculator} title="Open the calculator" onPress={openCalculator} />
      </ListGroup>
      {isCalculatorOpen && (
        <CalculatorSheet
          state={calculatorState}
          onKeyPress={pressCalculatorKey}
          onClose={() => setIsCalculatorOpen(false)}
        />
      )}
    </Section>
  );
}
