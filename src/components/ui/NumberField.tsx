import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 10;

interface NumberFieldProps extends Omit<TextFieldProps, 'onFocus' | 'onBlur'> {
  unit?: string;
  /** Leaves the unit to screen readers only. */
  isUnitHidden?: boolean;
  /** Defers `error` until the field loses focus. */
  isIncomplete?: boolean;
}

export function NumberField({
  label,
  unit,
  isUnitHidden,
  error,
  isIncomplete,
  ...props
}: NumberFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextField
      {...props}
      label={label}
      aria-label={unit ? `${label}, ${unit}` : label}
      inputMode="decimal"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      error={isFocused && isIncomplete ? undefined : error}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, Boolean(props.value) && styles.filledInput]}
      trailing={
        unit && !isUnitHidden ? (
          <Text aria-hidden variant="caption" color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 0 },
  filledInput: { fontWeight: '600' },
  unit: { marginRight: 10 },
});
