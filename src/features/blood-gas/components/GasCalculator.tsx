import Droplets from 'lucide-react-native/icons/droplets';
import { StyleSheet, View } from 'react-native';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { NumberField } from '@/components/ui/NumberField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { GasInterpretation } from './GasInterpretation';
import {
  ACID_BASE_VALUE_NAMES,
  formatGasTexts,
  GAS_INPUTS,
  type GasTexts,
  OXYGEN_VALUE_NAMES,
  parseBloodGas,
  parseGasField,
} from '../utils/blood-gas-inputs';
import { WORKED_CASE } from '../utils/walkthrough-steps';

/** In a narrower window, a row of three fields has room for only their values. */
const MIN_WIDTH_FOR_UNITS = 355;
const FIELD_ROWS = [
  { names: ACID_BASE_VALUE_NAMES },
  { names: OXYGEN_VALUE_NAMES, placeholder: 'Optional' },
];

interface GasCalculatorProps {
  texts: GasTexts;
  onChange: (texts: GasTexts) => void;
}

export function GasCalculator({ texts, onChange }: GasCalculatorProps) {
  const isCompact = useIsCompact();
  const isUnitHidden = useIsCompact(MIN_WIDTH_FOR_UNITS) && !isCompact;
  const gas = parseBloodGas(texts);
  const isEmpty = !Object.values(texts).some(Boolean);
  const fillExample = () => onChange(formatGasTexts(WORKED_CASE));

  return (
    <>
      {FIELD_ROWS.map(({ names, placeholder }) => (
        <View key={names[0]} style={isCompact ? styles.column : styles.row}>
          {names.map((name) => {
            const { error, isIncomplete } = parseGasField(texts, name);
            return (
              <View key={name} style={!isCompact && styles.cell}>
                <NumberField
                  label={GAS_INPUTS[name].label}
                  unit={GAS_INPUTS[name].unit}
                  isUnitHidden={isUnitHidden}
                  placeholder={placeholder}
                  value={texts[name] ?? ''}
                  error={error}
                  isIncomplete={isIncomplete}
                  onChangeText={(text) => onChange({ ...texts, [name]: text })}
                />
              </View>
            );
          })}
        </View>
      ))}
      {gas ? (
        <GasInterpretation gas={gas} />
      ) : (
        <StatusMessage
          illustration={<IconIllustration icon={Droplets} />}
          title={isEmpty ? 'Enter a blood gas' : 'Almost there'}
          message={
            isEmpty
              ? 'Type the pH, PaCO₂ and HCO₃⁻, and the five steps appear here.'
              : 'Fill in the pH, PaCO₂ and HCO₃⁻, and keep each value within its limits.'
          }
          action={
            isEmpty
              ? { label: 'Try an example', variant: 'secondary', onPress: fillExample }
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.md },
  cell: { flex: 1 },
});
