import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { NumberedRow } from '@/components/ui/NumberedRow';
import { Text } from '@/components/ui/Text';

import type { WorkingStep } from '../utils/formula';

export function WorkingSteps({ steps }: { steps: WorkingStep[] }) {
  return (
    <Section title="Step by step">
      <ListGroup>
        {steps.map(([label, expression], index) => (
          <NumberedRow key={label} number={index + 1}>
            <Text variant="footnote" color="textMuted">
              {label}
            </Text>
            <Text weight="medium">{expression}</Text>
          </NumberedRow>
        ))}
      </ListGroup>
    </Section>
  );
}
