import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { defineStyles, useTheme } from '@/theme/theme';
import { radii, spacing, textVariants } from '@/theme/tokens';

import { LiveText } from './LiveText';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the enclosing `Sheet` move with the keyboard. */
  isInSheet?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  isInSheet,
  ref,
  ...props
}: TextFieldProps) {
  const styles = useThemedStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const inputProps: TextInputProps = {
    'aria-label': label,
    placeholderTextColor: colors.textMuted,
    selectionColor: colors.primary,
    maxFontSizeMultiplier: 2,
    ...props,
    style: [styles.input, props.style],
    onFocus(event) {
      setIsFocused(true);
      props.onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      props.onBlur?.(event);
    },
  };

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="footnote" weight="semibold" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        {isInSheet ? (
          <BottomSheetTextInput {...inputProps} />
        ) : (
          <TextInput ref={ref} {...inputProps} />
        )}
        {trailing}
      </View>
      {error ? (
        <LiveText role="alert" variant="footnote" color="danger">
          {error}
        </LiveText>
      ) : null}
      {hint && !error ? (
        <Text variant="footnote" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: spacing.md,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
