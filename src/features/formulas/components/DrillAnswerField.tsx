import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';

import type { Formula } from '../utils/formula';

interface DrillAnswerFieldProps {
  formula: Formula;
  value: string;
  isValid: boolean;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function DrillAnswerField({ formula, isValid, ...props }: DrillAnswerFieldProps) {
  const { unit, resultPrefix, decimalPlaces } = formula;
  const precision =
    decimalPlaces === 0 ? 'a whole number' : formatCount(decimalPlaces, 'decimal place');

  return (
    <NumberField
      {...props}
      label="Your answer"
      unit={unit}
      leading={resultPrefix ? <Text weight="semibold">{resultPrefix}</Text> : null}
      hint={`You can round to ${precision}.`}
      error={props.value.trim() === '' || isValid ? undefined : 'Enter a number.'}
      isIncomplete
    />
  );
}
