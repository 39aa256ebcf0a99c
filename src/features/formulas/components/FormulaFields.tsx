import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { CHOICE_INPUTS, type ChoiceName } from '../utils/formula-inputs';
import type { FormulaField, FormulaForm } from '../utils/parse-formula-form';

interface FormulaFieldsProps {
  choiceNames?: ChoiceName[];
  fields: FormulaField[];
  form: FormulaForm;
  onChange: (form: FormulaForm) => void;
}

export function FormulaFields({ choiceNames = [], fields, form, onChange }: FormulaFieldsProps) {
  const isSingleColumn = useIsCompact(320);
  const { texts, choices } = form;

  return (
    <>
      {choiceNames.map((name) => (
        <SegmentedControl<string>
          key={name}
          label={CHOICE_INPUTS[name].label}
          segments={CHOICE_INPUTS[name].options}
          value={choices[name]}
          onChange={(value) => onChange({ texts, choices: { ...choices, [name]: value } })}
        />
      ))}
      <View style={styles.grid}>
        {fields.map(({ name, input, error, isIncomplete }) => (
          <View key={name} style={[styles.cell, isSingleColumn && styles.fullWidthCell]}>
            <NumberField
              label={input.label}
              unit={input.unit}
              value={texts[name] ?? ''}
              error={error}
              isIncomplete={isIncomplete}
              onChangeText={(text) => onChange({ choices, texts: { ...texts, [name]: text } })}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, columnGap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '45%' },
  fullWidthCell: { flexBasis: '100%' },
});
